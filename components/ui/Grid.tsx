import { chunk } from "es-toolkit/array/chunk";
import { Children, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, GUTTER } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box } from "./Box";

type GridProps = { columns: number; gap?: number; children: ReactNode };

/** Equal cells in rows. Large text halves the number of columns. */
export function Grid({ columns, gap = GAP, children }: GridProps): ReactNode {
  const count = useLayout().largeText ? Math.ceil(columns / 2) : columns;
  if (count === 1) return <Box gap={gap}>{children}</Box>;
  return (
    <Box gap={gap}>
      {chunk(Children.toArray(children), count).map((cells, line) => (
        <Box key={line} gap={gap} style={styles.line}>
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

/** Each child is a pane: side by side on a wide screen, one under another on a phone. */
export function Panes({ children }: { children: ReactNode }): ReactNode {
  const { wide } = useLayout();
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

const styles = StyleSheet.create({ line: { flexDirection: "row" } });
