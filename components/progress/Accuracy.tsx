import type { ReactNode } from "react";

import { Box } from "@/components/ui/Box";
import { Group, Section } from "@/components/ui/Group";
import { PlaceRow } from "@/components/ui/Places";
import { StatusMark } from "@/components/ui/StatusMark";
import { Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useNow } from "@/hooks/useProgress";
import { useTotals } from "@/hooks/useTotals";
import { accuracyTrend } from "@/rules/history";

const SKILLS = [
  { kind: "listening", place: "listening" },
  { kind: "verbPractice", place: "typing" },
  { kind: "quiz", place: "quick" },
] as const;

const DIRECTIONS = [
  { icon: "down", tone: "incorrect" },
  { icon: "flat", tone: "muted" },
  { icon: "up", tone: "correct" },
] as const;

export function Accuracy(): ReactNode {
  const totals = useTotals();
  const { progress, percent } = usePreferences().strings;
  const now = useNow();
  return (
    <Section label={progress.accuracy}>
      <Group>
        {SKILLS.map(({ kind, place }) => {
          const { thisWeek, before } = accuracyTrend(totals, kind, now);
          const direction =
            thisWeek !== undefined &&
            before !== undefined &&
            DIRECTIONS[Math.sign(thisWeek - before) + 1];
          const unmatched = thisWeek === undefined ? progress.noAnswers : progress.firstWeek;
          return (
            <PlaceRow
              key={kind}
              place={place}
              title={progress.skills[kind]}
              detail={before === undefined ? unmatched : progress.weeksBefore(percent(before))}
              status={
                thisWeek !== undefined && (
                  <Box row gap={8}>
                    {direction && (
                      <StatusMark {...direction} label={progress.directions[direction.icon]} />
                    )}
                    <Text strong>{percent(thisWeek)}</Text>
                  </Box>
                )
              }
            />
          );
        })}
      </Group>
    </Section>
  );
}
