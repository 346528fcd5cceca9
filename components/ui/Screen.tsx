import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, MAXIMUM_WIDTH } from "@/constants/layout";
import { useLayout } from "@/hooks/useLayout";

import { Box } from "./Box";
import { Header, type HeaderProps } from "./Header";
import { joinStyles } from "./joinStyles";
import { TapShield } from "./TapShield";

export type ScreenProps = HeaderProps & {
  children: ReactNode;
  /** Stays in view above the content, or beside it on a wide screen. */
  companion?: ReactNode;
  /** Stays at the bottom, above the keyboard: an ActionCard. */
  footer?: ReactNode;
  /** One column of reading width, rather than the whole page. */
  column?: boolean;
  /** The content is a list that scrolls by itself. */
  fixed?: boolean;
  /** When this changes, taps are ignored for a moment: the second half of a double tap. */
  phase?: string | number;
  /** When this changes, the content starts again from the top. */
  page?: string | number;
  scrollRef?: Ref<ScrollView>;
  /** Reports the height that the keyboard leaves. */
  onRoom?: (height: number) => void;
};

export function Screen({
  children,
  companion,
  footer,
  column,
  fixed,
  phase,
  page,
  scrollRef,
  onRoom,
  ...header
}: ScreenProps): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { wide, short, largeText } = useLayout();
  const beside = wide && Boolean(companion);
  const measure = joinStyles(styles, "measure", column ? "column" : "page");
  const scrolled = [measure, styles.content, { paddingBottom: footer ? GAP : bottom + GUTTER }];
  const frame = { paddingTop: top + (short ? 0 : 12), paddingLeft: left, paddingRight: right };

  return (
    <Box grow fill="page" role="main" style={[frame, Boolean(footer) && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Box grow onLayout={onRoom && (({ nativeEvent }) => onRoom(nativeEvent.layout.height))}>
          <Box style={[measure, styles.header]}>
            <Header {...header} />
            {!beside && !largeText && companion}
          </Box>
          <Box grow style={beside && styles.panes}>
            {beside && (
              <ScrollView style={styles.fill} contentContainerStyle={[scrolled, styles.firstPane]}>
                {companion}
              </ScrollView>
            )}
            <Box grow>
              {fixed ? (
                <Box grow style={measure}>
                  {children}
                </Box>
              ) : (
                <ScrollView
                  key={page}
                  ref={scrollRef}
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  style={styles.scroller}
                  contentContainerStyle={scrolled}
                >
                  {!beside && largeText && companion}
                  {children}
                </ScrollView>
              )}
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
  scroller: { flex: 1, minHeight: 64 },
  measure: { width: "100%", alignSelf: "center", paddingHorizontal: GUTTER },
  column: { maxWidth: MAXIMUM_WIDTH.column },
  page: { maxWidth: MAXIMUM_WIDTH.page },
  header: { gap: 4, paddingBottom: 6 },
  content: { flexGrow: 1, gap: GAP },
  panes: { flexDirection: "row", width: "100%", maxWidth: MAXIMUM_WIDTH.page, alignSelf: "center" },
  firstPane: { paddingRight: 0 },
});
