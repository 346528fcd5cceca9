import type { ListeningExercise, Span } from "@/types/content";
import type { Attempt, ListeningRecord, Table } from "@/types/progress";

import type { Activity } from "./activity";
import { dateKey } from "./calendar";
import { POINTS } from "./points";
import { seededRandom, shuffle } from "./random";

const EXAM_PLAYS = 2;
// An MP3 decodes a little longer than the recording; two whole plays must still count as two.
const EXAM_SLACK_SECONDS = 0.5;

export function newAttempt(seed: number): Attempt {
  return { seed, answers: {}, heardSeconds: 0, readTranscript: false };
}

export function withHeard(attempt: Attempt, seconds: number, speed: number): Attempt {
  return {
    ...attempt,
    heardSeconds: attempt.heardSeconds + seconds,
    slowestSpeed: Math.min(attempt.slowestSpeed ?? speed, speed),
  };
}

/** For each question, its option indexes in the order that this attempt shows them. */
export function optionOrders({ questions }: ListeningExercise, seed: number): number[][] {
  const random = seededRandom(seed);
  return questions.map(({ options }) => shuffle([...options.keys()], random));
}

/** The sentence being spoken, or the one just before a pause; -1 during the opening chime. */
export function sentenceAt(sentences: Span[], seconds: number): number {
  return sentences.findLastIndex(({ start }) => start <= seconds);
}

export type Marking = { attempt: Attempt; score: number; newBest: boolean; examPassed: boolean };

export function markAttempt(
  { questions, duration }: ListeningExercise,
  attempt: Attempt,
  record: ListeningRecord | undefined,
  now: Date
): Marking {
  const score = questions.filter(
    ({ id, answerIndex }) => attempt.answers[id] === answerIndex
  ).length;
  const byEar = !attempt.readTranscript;
  const examConditions =
    record?.lastAttemptDate !== dateKey(now) &&
    (attempt.slowestSpeed ?? 0) >= 1 &&
    attempt.heardSeconds <= EXAM_PLAYS * duration + EXAM_SLACK_SECONDS;
  return {
    attempt,
    score,
    newBest: byEar && record?.best !== undefined && score > record.best,
    examPassed: byEar && examConditions && score === questions.length,
  };
}

export function submitAttempt(exercise: ListeningExercise, attempt: Attempt): Activity {
  return ({ listening }, now) => {
    const before = listening[exercise.id];
    const { score, examPassed } = markAttempt(exercise, attempt, before, now);
    const total = exercise.questions.length;
    const record: ListeningRecord = {
      best: attempt.readTranscript ? before?.best : Math.max(score, before?.best ?? 0),
      total,
      examPassed: examPassed || Boolean(before?.examPassed),
      lastAttemptDate: dateKey(now),
    };
    return {
      kind: "listening",
      refId: exercise.id,
      points: score * POINTS.answer,
      correct: score,
      total,
      changes: { listening: { [exercise.id]: record }, attempts: { [exercise.id]: null } },
    };
  };
}

export function countScored(
  exercises: ListeningExercise[],
  records: Table<ListeningRecord>
): number {
  return exercises.filter(({ id }) => records[id]?.best !== undefined).length;
}

/** The first exercise without a score, else without full marks, else without the exam mark. */
export function exerciseToTry(
  exercises: ListeningExercise[],
  records: Table<ListeningRecord>
): ListeningExercise | undefined {
  return (
    exercises.find(({ id }) => records[id]?.best === undefined) ??
    exercises.find(({ id, questions }) => records[id]?.best !== questions.length) ??
    exercises.find(({ id }) => !records[id]?.examPassed)
  );
}
