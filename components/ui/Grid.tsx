import { chunk } from "es-toolkit/array/chunk";
import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, GUTTER } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box } from "./Box";
import { joinStyles } from "./joinStyles";

type GridProps = {
  columns: number;
  gap?: number;
  /** Shares out the height that the screen has left. */
  fills?: boolean;
  children: ReactNode;
};

/** Equal cells in rows. Large text halves the number of columns. */
export function Grid({ columns, gap = GAP, fills, children }: GridProps): ReactNode {
  const count = useLayout().largeText ? Math.ceil(columns / 2) : columns;
  if (count === 1) return <Box gap={gap}>{children}</Box>;
  return (
    <Box gap={gap} style={fills && styles.fills}>
      {chunk(Children.toArray(children), count).map((cells, line) => (
        <Box key={line} gap={gap} style={joinStyles(styles, "line", { fillingLine: fills })}>
          {Array.from({ length: count }, (_item, column) => (
            <Box key={column} grow>
              {cells[column]}
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}

/** Each child is a pane: side by side on a wide screen, unless they are `stacked` as on a phone. */
export function Panes({
  stacked,
  children,
}: {
  stacked?: boolean;
  children: ReactNode;
}): ReactNode {
  const wide = useLayout().wide && !stacked;
  return (
    <Box gap={wide ? GUTTER : GAP} style={wide && styles.line}>
      {Children.toArray(children).map((pane, index) => (
        <Box key={index} grow={wide} gap={GAP}>
          {pane}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  fills: { flexGrow: 1 },
  fillingLine: { flexGrow: 1, maxHeight: 400 },
});
