import { type ReactNode, type RefObject, useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, MAXIMUM_WIDTH } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { useClearance } from "@/hooks/useClearance";
import { useScreenFocus } from "@/hooks/useScreenFocus";

import { Box } from "./Box";
import { Header, type HeaderProps } from "./Header";
import { joinStyles } from "./joinStyles";
import { TapShield } from "./TapShield";

export type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** Stays in view above the content, or at the top of the first pane. */
  pinned?: ReactNode;
  /** A first pane, beside the content. Give it only where there is width for two. */
  companion?: ReactNode;
  /** Stays at the bottom, above the keyboard: an ActionCard. */
  footer?: ReactNode;
  /** One column of reading width, rather than the whole page. */
  column?: boolean;
  /** Keeps the content and its buttons together in the middle of a large screen, as any column is. */
  stage?: "low" | "high" | "tall";
  /** Sets the footer beside the content. Neither is remounted, so a field keeps its keyboard. */
  split?: boolean;
  /** The content is a list that scrolls by itself. */
  fixed?: boolean;
  /** When this changes, taps are ignored for a moment: the second half of a double tap. */
  phase?: string | number;
  /** When this changes, the content starts again from the top. */
  page?: string | number;
  /** When a growing footer takes its room, the content gives up its start rather than its end. */
  keepsEnd?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** Reports the height that the keyboard leaves. */
  onRoom?: (height: number) => void;
};

export function Screen({
  children,
  pinned,
  companion,
  footer,
  column,
  stage = column ? "high" : undefined,
  split,
  fixed,
  phase,
  page,
  keepsEnd,
  scrollRef,
  onRoom,
  ...header
}: ScreenProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { roomy, short, largeText } = useLayout();
  const clearance = useClearance();
  const focusable = useScreenFocus();
  const ownScrollRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownScrollRef;
  const measure = joinStyles(styles, "measure", column ? "column" : "page");
  const scrolled = [styles.content, { paddingBottom: footer ? 4 : clearance }];
  const frame = {
    paddingTop: top + (short ? 0 : 12),
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: footer ? bottom : 0,
  };

  const content = fixed ? (
    <Box grow style={measure}>
      {children}
    </Box>
  ) : (
    <ScrollView
      key={page}
      ref={scroller}
      onLayout={() => keepsEnd && scroller.current?.scrollToEnd({ animated: false })}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={joinStyles(styles, "fill", { glimpsed: !companion })}
      contentContainerStyle={[measure, scrolled]}
    >
      {/* Large text leaves no room to keep anything pinned. */}
      {!companion && largeText && pinned}
      {children}
    </ScrollView>
  );

  return (
    <Box grow fill="page" role="main" style={frame} {...focusable}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Box grow onLayout={onRoom && (({ nativeEvent }) => onRoom(nativeEvent.layout.height))}>
          <Box style={[measure, styles.header]}>
            <Header {...header} />
            {!companion && !largeText && pinned}
          </Box>
          <Box
            grow
            style={[
              Boolean(companion) && [styles.panes, styles.page],
              roomy && stage && styles[stage],
            ]}
          >
            {companion && (
              <Box
                grow
                gap={GAP}
                style={joinStyles(
                  styles,
                  "firstPane",
                  Boolean(footer) && (short ? "tightLevel" : "level")
                )}
              >
                {pinned}
                <ScrollView
                  key={page}
                  tabIndex={0}
                  style={styles.fill}
                  contentContainerStyle={scrolled}
                >
                  {companion}
                </ScrollView>
              </Box>
            )}
            <Box grow style={split && [styles.panes, styles.page]}>
              {content}
              {footer}
            </Box>
          </Box>
        </Box>
      </KeyboardAvoidingView>
      {phase !== undefined && <TapShield key={phase} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  low: { maxHeight: 560, marginVertical: "auto" },
  high: { maxHeight: 740, marginVertical: "auto" },
  tall: { maxHeight: 940, marginVertical: "auto" },
  // However long the feedback, a little of the question stays in sight.
  glimpsed: { minHeight: 64 },
  measure: { width: "100%", alignSelf: "center", paddingHorizontal: GUTTER },
  column: { maxWidth: MAXIMUM_WIDTH.column },
  page: { maxWidth: MAXIMUM_WIDTH.page },
  header: { gap: 4, paddingBottom: 8 },
  content: { flexGrow: 1, gap: GAP },
  panes: { flexDirection: "row", width: "100%", alignSelf: "center" },
  firstPane: { marginLeft: GUTTER },
  // The first pane then ends where the action card does.
  level: { marginBottom: GAP },
  tightLevel: { marginBottom: 4 },
});
