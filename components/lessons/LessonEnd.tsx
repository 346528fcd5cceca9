import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";

import { Figures } from "@/components/progress/Figures";
import { LevelCard } from "@/components/progress/LevelCard";
import { PointsChart } from "@/components/progress/PointsChart";
import { Message } from "@/components/ui/Message";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { WordGroup } from "@/components/words/WordGroup";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { LESSONS, WORD_IDS } from "@/course/lessons";
import { useLeave } from "@/hooks/useLeave";
import { useProgress } from "@/hooks/useProgress";
import { lessonAfter, wordIdsOf } from "@/rules/lessons";
import { POINTS } from "@/rules/points";
import type { Lesson } from "@/types/content";

import { StepLine } from "./StepLine";

function CourseEnd(): ReactNode {
  const { strings } = usePreferences();
  const { lessons } = strings;
  const router = useRouter();
  const leave = useLeave("/");
  return (
    <Summary
      title={lessons.courseDone}
      stage="high"
      closeTo="/"
      other={{ label: strings.done, onPress: leave }}
      onFinish={() => router.replace("/review")}
      finishLabel={strings.review.start}
      result={
        <Message
          hero
          icon="flag"
          title={lessons.endOfLine}
          text={`${lessons.courseSummary(LESSONS.length, WORD_IDS.length)} ${lessons.keepReviewing}`}
        />
      }
    >
      <LevelCard />
      <Figures />
      <PointsChart />
    </Summary>
  );
}

export function LessonEnd({ lesson, replay }: { lesson: Lesson; replay: boolean }): ReactNode {
  const { strings, titleOf } = usePreferences();
  const { lessons } = strings;
  const { byId } = useVocabulary();
  const router = useRouter();
  const leave = useLeave("/");
  const next = lessonAfter(lesson, LESSONS, useProgress("lessons"));
  const [arrived, setArrived] = useState(false);
  if (arrived) return <CourseEnd />;

  const words = wordIdsOf(lesson).map((id) => byId[id]);
  const gains = [!replay && strings.pointsEarned(POINTS.lesson), strings.words.count(words.length)];
  return (
    <Summary
      title={titleOf(lesson)}
      closeTo="/"
      other={{ label: strings.done, onPress: leave }}
      onFinish={() => (next ? router.replace(`/lesson/${next.id}`) : setArrived(true))}
      finishLabel={next ? lessons.nextLesson : strings.continue}
      result={
        <Message
          hero
          icon="train"
          title={lessons.finished(lesson.order)}
          text={gains.filter(Boolean).join(" · ")}
        >
          <StepLine lesson={lesson} stepsDone={lesson.steps.length} />
          <Text size="small" tone="muted" centred>
            {lessons.nextStop(next ? titleOf(next) : lessons.endOfLine)}
          </Text>
        </Message>
      }
    >
      <WordGroup label={lessons.wordsTaught} words={words} />
    </Summary>
  );
}
