import type { Lesson } from "@/types/content";
import type { LessonProgress, Table } from "@/types/progress";

import type { Activity } from "./activity";
import { addCards } from "./deck";
import { POINTS } from "./points";

type Records = Table<LessonProgress>;

export type LessonStatus = LessonProgress["status"] | "notStarted";

export function statusOf({ id }: Lesson, records: Records): LessonStatus {
  return records[id]?.status ?? "notStarted";
}

/** A lesson in progress always has a step left, even if an update has shortened it. */
export function stepsDoneOf({ id, steps }: Lesson, records: Records): number {
  const record = records[id];
  if (record?.status === "done") return steps.length;
  return Math.min(record?.stepsDone ?? 0, steps.length - 1);
}

/** Rounded down, so that 100 means finished. */
export function percentDone(lessons: Lesson[], records: Records): number {
  const done = lessons.reduce((sum, lesson) => sum + stepsDoneOf(lesson, records), 0);
  const total = lessons.reduce((sum, { steps }) => sum + steps.length, 0);
  return Math.floor((100 * done) / total);
}

export function countDone(lessons: Lesson[], records: Records): number {
  return lessons.filter((lesson) => statusOf(lesson, records) === "done").length;
}

/** The lesson last left in progress, otherwise the first not done; none once the course is over. */
export function pendingLesson(lessons: Lesson[], records: Records): Lesson | undefined {
  const leftAt = ({ id }: Lesson): number => records[id]?.updatedAt ?? 0;
  return lessons
    .filter((lesson) => statusOf(lesson, records) !== "done")
    .sort((one, other) => leftAt(other) - leftAt(one) || one.order - other.order)[0];
}

/** The next lesson down the line that is not done, or else one that was skipped. */
export function lessonAfter(
  { order }: Lesson,
  lessons: Lesson[],
  records: Records
): Lesson | undefined {
  const left = lessons.filter((lesson) => statusOf(lesson, records) !== "done");
  return left.find((lesson) => lesson.order > order) ?? left.at(0);
}

export function wordIdsOf({ steps }: Lesson): string[] {
  return steps.flatMap(({ kind, refIds }) => (kind === "words" ? refIds : []));
}

/** Only the first pass through a step moves the lesson on and pays. */
export function finishStep(lesson: Lesson, index: number): Activity {
  return (progress, now) => {
    const outcome = { kind: "lesson", refId: lesson.id, points: 0 } as const;
    if (index !== stepsDoneOf(lesson, progress.lessons)) return outcome;

    const { kind, refIds } = lesson.steps[index];
    const last = index === lesson.steps.length - 1;
    const record: LessonProgress = {
      stepsDone: index + 1,
      status: last ? "done" : "inProgress",
      updatedAt: now.getTime(),
    };
    return {
      ...outcome,
      points: (kind === "words" ? POINTS.wordSet : 0) + (last ? POINTS.lesson : 0),
      changes: {
        ...(kind === "words" && addCards(refIds)(progress, now)),
        lessons: { [lesson.id]: record },
      },
    };
  };
}
