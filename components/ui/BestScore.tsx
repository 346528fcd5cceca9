import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";

import { Box } from "./Box";
import { StatusMark } from "./StatusMark";
import { Text } from "./Text";

type Props = { best?: number; total: number; examPassed?: boolean };

/** The end of a row: New, the best so far, or full marks with their mark. */
export function BestScore({ best, total, examPassed }: Props): ReactNode {
  const { strings } = usePreferences();
  const { narrow, wide, rail } = useLayout();
  // Half of a tablet is no wider than a small phone.
  const stacked = narrow || (wide && !rail);
  return (
    <Box row={!stacked} gap={stacked ? 0 : 8} style={stacked && styles.stack}>
      {best !== total && (
        <Text size={stacked ? "caption" : "small"} tone="muted">
          {best === undefined ? strings.new : strings.best}
        </Text>
      )}
      {best !== undefined && <Text strong>{`${best}/${total}`}</Text>}
      {best === total && !examPassed && <StatusMark icon="correct" label={strings.fullMarks} />}
      {examPassed && <StatusMark icon="seal" tone="almost" label={strings.listening.examMark} />}
    </Box>
  );
}

const styles = StyleSheet.create({ stack: { alignItems: "flex-end" } });
