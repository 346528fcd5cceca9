import type { ReactNode } from "react";

import type { HeaderProps } from "@/components/ui/Header";
import { usePreferences } from "@/contexts/PreferencesContext";
import { haptic } from "@/device/haptics";
import { useAttempt } from "@/hooks/useAttempt";
import { useKeys } from "@/hooks/useKeys";
import { usePlayer } from "@/hooks/usePlayer";
import { useProgress } from "@/hooks/useProgress";
import type { ListeningExercise } from "@/types/content";
import type { ExerciseProps } from "@/types/exercise";

import { ListeningQuestions } from "./ListeningQuestions";
import { ListeningResult } from "./ListeningResult";

export function Listening({
  exercise,
  onComplete,
  ...finish
}: ExerciseProps & { exercise: ListeningExercise }): ReactNode {
  const { strings, titleOf } = usePreferences();
  const control = useAttempt(exercise);
  const player = usePlayer(exercise, control.hear);
  const best = useProgress("listening")[exercise.id]?.best;
  const total = exercise.questions.length;

  useKeys((key) => key === " " && player.toggle);

  const header: HeaderProps = {
    title: titleOf(exercise),
    closeTo: "/learn/listening",
    aside: best === undefined ? undefined : strings.bestOf(best, total),
  };

  function submit(): void {
    const marking = control.submit();
    if (!marking) return;
    player.rewind();
    haptic(marking.score === total ? "correct" : "almost");
    onComplete?.();
  }

  function tryAgain(): void {
    player.rewind();
    control.restart();
  }

  const shared = { header, exercise, player };
  return control.marking ? (
    <ListeningResult {...shared} {...finish} marking={control.marking} onTryAgain={tryAgain} />
  ) : (
    <ListeningQuestions {...shared} control={control} onSubmit={submit} />
  );
}
