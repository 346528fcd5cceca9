import { chunk } from "es-toolkit/array/chunk";
import { Children, Fragment, type ReactNode, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";

import { Box, Hairline } from "./Box";
import { Panes } from "./Grid";
import { Label } from "./Text";

/** A longer group draws the rest of its rows a frame later. */
const SCREENFUL = 11;

type SectionProps = { label: string; aside?: ReactNode; fills?: boolean; children: ReactNode };

export function Section({ label, aside, fills, children }: SectionProps): ReactNode {
  return (
    <Box style={fills && styles.fills}>
      <Box spread wrap gap={4} style={styles.heading}>
        <Label role="heading" aria-level={2}>
          {label}
        </Label>
        {aside}
      </Box>
      {children}
    </Box>
  );
}

/** Rows on one card, with a hairline between each two. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  const whole = useDeferredValue(true, rows.length <= SCREENFUL);
  return (
    <Box fill="card" style={styles.group}>
      {(whole ? rows : rows.slice(0, SCREENFUL)).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Box>
  );
}

/** A long group, in two columns on a wide screen. */
export function SplitGroup({ children }: { children: ReactNode[] }): ReactNode {
  const columns = useLayout().wide ? 2 : 1;
  return (
    <Panes>
      {chunk(children, Math.ceil(children.length / columns)).map((rows, index) => (
        <Group key={index}>{rows}</Group>
      ))}
    </Panes>
  );
}

const styles = StyleSheet.create({
  fills: { flexGrow: 1 },
  heading: { minHeight: 38, paddingHorizontal: 4 },
  group: { borderRadius: RADIUS.card, overflow: "hidden" },
});
