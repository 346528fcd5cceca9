import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GAP, MAXIMUM_WIDTH, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box } from "./Box";
import { joinStyles } from "./joinStyles";

type Props = {
  /** Sits above the buttons and scrolls if it must, so that they never move or leave the screen. */
  feedback?: ReactNode;
  /** Fills a pane of its own, beside the content. */
  pane?: boolean;
  children: ReactNode;
};

export function ActionCard({ feedback, pane, children }: Props): ReactNode {
  const { short } = useLayout();
  return (
    <Box style={joinStyles(styles, "frame", { tightFrame: short, pane })}>
      <Box
        fill="card"
        gap={short ? 8 : GAP}
        style={joinStyles(styles, "card", { tightCard: short, pane })}
      >
        {feedback && (
          <ScrollView
            keyboardShouldPersistTaps="always"
            style={!pane && styles.feedback}
            contentContainerStyle={pane && styles.middle}
          >
            {feedback}
          </ScrollView>
        )}
        {children}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAXIMUM_WIDTH.column,
    alignSelf: "center",
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 16,
  },
  tightFrame: { paddingHorizontal: 10, paddingTop: 4, paddingBottom: 8 },
  card: { flexShrink: 1, borderRadius: RADIUS.sheet, paddingHorizontal: 20, paddingVertical: 16 },
  tightCard: { borderRadius: 28, paddingHorizontal: 14, paddingVertical: 10 },
  feedback: { flexGrow: 0 },
  pane: { flex: 1, alignSelf: "stretch" },
  middle: { flexGrow: 1, justifyContent: "center" },
});
