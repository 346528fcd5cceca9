import { useRef, useState } from "react";

import { useStore } from "@/contexts/ProgressContext";
import { freshSeed } from "@/device/seed";
import { markAttempt, type Marking, newAttempt, submitAttempt, withHeard } from "@/rules/listening";
import type { ListeningExercise } from "@/types/content";
import type { Attempt } from "@/types/progress";

import { useProgress } from "./useProgress";
import { useRecord } from "./useRecord";

/** Time heard is saved in steps of this size, so closing the app does not wipe the slate. */
const SAVE_EVERY_SECONDS = 2;

export type AttemptControl = {
  attempt: Attempt;
  /** Present from Submit until Try again. */
  marking?: Marking;
  choose: (questionId: string, option: number) => void;
  openTranscript: () => void;
  hear: (seconds: number, speed: number) => void;
  submit: () => Marking | undefined;
  restart: () => void;
};

/** The learner's attempt at a listening exercise, saved as it goes. */
export function useAttempt(exercise: ListeningExercise): AttemptControl {
  const store = useStore();
  const record = useRecord();
  const saved = useProgress("attempts")[exercise.id];
  const [attempt, setAttempt] = useState(() => saved ?? newAttempt(freshSeed()));
  const [marking, setMarking] = useState<Marking>();
  // Runs ahead of `attempt` between saves, and is empty once the attempt is submitted.
  const open = useRef<Attempt | undefined>(attempt);

  function save(change: (current: Attempt) => Attempt): void {
    if (!open.current) return;
    const next = change(open.current);
    open.current = next;
    setAttempt(next);
    store.update(() => ({ attempts: { [exercise.id]: next } }));
  }

  return {
    attempt,
    marking,
    choose: (questionId, option) =>
      save((current) => ({ ...current, answers: { ...current.answers, [questionId]: option } })),
    openTranscript: () => save((current) => ({ ...current, readTranscript: true })),
    hear: (seconds, speed) => {
      if (!open.current) return;
      open.current = withHeard(open.current, seconds, speed);
      if (open.current.heardSeconds >= attempt.heardSeconds + SAVE_EVERY_SECONDS)
        save((current) => current);
    },
    submit: () => {
      const submitted = open.current;
      if (!submitted) return undefined;
      open.current = undefined;
      const before = store.getSnapshot().progress.listening[exercise.id];
      const result = markAttempt(exercise, submitted, before, new Date());
      setMarking(result);
      record(submitAttempt(exercise, submitted));
      return result;
    },
    restart: () => {
      open.current = newAttempt(freshSeed());
      setAttempt(open.current);
      setMarking(undefined);
    },
  };
}
