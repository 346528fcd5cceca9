import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { Label, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { STEP_EMBLEMS } from "@/constants/emblems";
import { GAP, RADIUS } from "@/constants/layout";
import { usePreferences } from "@/contexts/PreferencesContext";
import { lessonsOf, UNITS } from "@/course/lessons";
import { getById } from "@/course/lookup";
import { countDone, statusOf, stepsDoneOf } from "@/rules/lessons";
import type { Lesson } from "@/types/content";
import type { LessonProgress, Table } from "@/types/progress";

import { Stop } from "./StepLine";

type Props = { lesson: Lesson; current: boolean; records: Table<LessonProgress> };

/** One lesson on its unit's line. The unit's first lesson also carries its name. */
export function LessonStop({ lesson, current, records }: Props): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { lessons } = strings;
  const router = useRouter();
  const unit = getById(UNITS, lesson.unitId);
  const line = lessonsOf(unit);
  const index = line.indexOf(lesson);
  const status = statusOf(lesson, records);
  const trackAfter = (stop: Lesson): "accent" | "track" =>
    statusOf(stop, records) === "done" ? "accent" : "track";
  const step = lessons.stepOf(stepsDoneOf(lesson, records) + 1, lesson.steps.length);

  return (
    <>
      {index === 0 && (
        <Box style={styles.unit}>
          <Box spread wrap>
            <Label>{`${lessons.unit(unit.order)} · ${unit.level}`}</Label>
            <Label>{strings.countOf(countDone(line, records), line.length)}</Label>
          </Box>
          <Text role="heading" aria-level={2} size="heading" strong>
            {titleOf(unit)}
          </Text>
        </Box>
      )}
      <Touchable
        row
        gap={GAP}
        fill={current ? "card" : undefined}
        aria-current={current && "step"}
        onPress={() => router.navigate(`/lesson/${lesson.id}`)}
        style={styles.row}
      >
        <Box centred style={styles.line}>
          <Box
            grow
            fill={index > 0 ? trackAfter(line[index - 1]) : undefined}
            style={styles.track}
          />
          <Stop passed={status === "done"} current={current || status === "inProgress"}>
            <Text size="caption" strong={current}>
              {lesson.order}
            </Text>
          </Stop>
          <Box
            grow
            fill={index < line.length - 1 ? trackAfter(lesson) : undefined}
            style={styles.track}
          />
        </Box>
        <Box grow style={styles.words}>
          <Text strong={current}>{titleOf(lesson)}</Text>
          <Text size="caption" tone="muted">
            {status === "inProgress"
              ? `${lessons.statuses[status]} · ${step}`
              : lessons.statuses[status]}
          </Text>
        </Box>
        <Box row gap={4}>
          {lesson.steps.map(
            ({ kind }, place) =>
              kind !== "words" &&
              kind !== "quiz" && (
                <Icon key={place} name={STEP_EMBLEMS[kind]} tone="muted" size={18} />
              )
          )}
        </Box>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: 4, paddingTop: 16, paddingBottom: 8 },
  row: { paddingHorizontal: GAP, borderRadius: RADIUS.card },
  line: { alignSelf: "stretch" },
  track: { width: 3 },
  words: { paddingVertical: 12 },
});
