import { type ReactNode, useState } from "react";

import { usePreferences } from "@/contexts/PreferencesContext";
import { StepContext } from "@/contexts/StepContext";
import { useProgress } from "@/hooks/useProgress";
import { useRecord } from "@/hooks/useRecord";
import { finishStep, statusOf, stepsDoneOf } from "@/rules/lessons";
import type { Lesson } from "@/types/content";

import { LessonEnd } from "./LessonEnd";
import { LessonStep } from "./LessonStep";

/** Resumes where the lesson was left. One that is done is replayed from its first step. */
export function LessonScreen({ lesson }: { lesson: Lesson }): ReactNode {
  const { strings } = usePreferences();
  const record = useRecord();
  const records = useProgress("lessons");
  const [replay] = useState(statusOf(lesson, records) === "done");
  const [index, setIndex] = useState(replay ? 0 : stepsDoneOf(lesson, records));

  if (index === lesson.steps.length) return <LessonEnd lesson={lesson} replay={replay} />;
  return (
    <StepContext
      value={`${strings.lessons.number(lesson.order)} · ${strings.lessons.stepOf(index + 1, lesson.steps.length)}`}
    >
      <LessonStep
        key={index}
        lesson={lesson}
        step={lesson.steps[index]}
        onComplete={() => record(finishStep(lesson, index))}
        onFinish={() => setIndex(index + 1)}
        finishLabel={strings.continue}
      />
    </StepContext>
  );
}
