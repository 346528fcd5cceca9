import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Box, Card } from "@/components/ui/Box";
import { Button, TextButton } from "@/components/ui/Button";
import { Label, Text } from "@/components/ui/Text";
import { usePreferences } from "@/contexts/PreferencesContext";
import { LESSONS } from "@/course/lessons";
import { useDeck } from "@/hooks/useDeck";
import { useProgress } from "@/hooks/useProgress";
import { pendingLesson, percentDone, stepsDoneOf } from "@/rules/lessons";
import { REVIEW_ROUND_SIZE } from "@/rules/reviewRound";

import { StepLine } from "./StepLine";

/** The lesson that Continue opens. */
export function LessonCard(): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { lessons, percent } = strings;
  const router = useRouter();
  const { due } = useDeck();
  const review = (): void => router.navigate("/review");
  const records = useProgress("lessons");
  const lesson = pendingLesson(LESSONS, records);
  const course = `${lessons.course} ${percent(percentDone(LESSONS, records))}`;

  if (!lesson) {
    return (
      <Card gap={14} style={styles.card}>
        <Box gap={2}>
          <Label>{course}</Label>
          <Text role="heading" aria-level={2} size="heading" strong>
            {lessons.endOfLine}
          </Text>
          <Text size="small" tone="muted">
            {lessons.keepReviewing}
          </Text>
        </Box>
        <Button label={strings.review.start} onPress={review} />
      </Card>
    );
  }
  return (
    <Card gap={14} style={styles.card}>
      <Box gap={2}>
        <Box spread wrap>
          <Label>{`${lessons.number(lesson.order)} · ${percent(percentDone([lesson], records))}`}</Label>
          <Label>{course}</Label>
        </Box>
        <Text role="heading" aria-level={2} size="heading" strong>
          {titleOf(lesson)}
        </Text>
      </Box>
      <StepLine lesson={lesson} stepsDone={stepsDoneOf(lesson, records)} />
      <Button label={strings.continue} onPress={() => router.navigate(`/lesson/${lesson.id}`)} />
      {/* Someone who only ever presses Continue would otherwise not see the backlog grow. */}
      {due.length > REVIEW_ROUND_SIZE && (
        <Box centred style={styles.reminder}>
          <TextButton icon="cards" label={strings.review.backlog(due.length)} onPress={review} />
        </Box>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  reminder: { marginVertical: -10 },
});
