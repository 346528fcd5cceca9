import type { ReactNode } from "react";

import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";

import { Box } from "./Box";
import { StatusMark } from "./Row";
import { Text } from "./Text";

type Props = { best?: number; total: number; examPassed?: boolean };

/** The end of a row: New, the best so far, or full marks with their mark. */
export function BestScore({ best, total, examPassed }: Props): ReactNode {
  const { strings } = usePreferences();
  const stacked = useLayout().narrow && best !== total;
  return (
    <Box row={!stacked} gap={stacked ? 0 : 8}>
      {best !== total && (
        <Text size={stacked ? "caption" : "small"} tone="muted">
          {best === undefined ? strings.new : strings.best}
        </Text>
      )}
      {best !== undefined && <Text strong>{`${best}/${total}`}</Text>}
      {best === total && !examPassed && <StatusMark icon="correct" label={strings.fullMarks} />}
      {examPassed && <StatusMark icon="seal" tone="gold" label={strings.listening.examMark} />}
    </Box>
  );
}
