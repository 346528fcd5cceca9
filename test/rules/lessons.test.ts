import { range } from "es-toolkit";

import { deckOf, LESSONS } from "@/course/lessons";
import {
  countDone,
  finishStep,
  lessonAfter,
  pendingLesson,
  percentDone,
  statusOf,
  stepsDoneOf,
} from "@/rules/lessons";
import { newCard } from "@/rules/scheduling";
import type { Lesson } from "@/types/content";

import { Learner, NOON } from "./Learner";

const [first, second, third] = LESSONS;

function study(learner: Learner, lesson: Lesson, stepCount = lesson.steps.length) {
  return range(stepCount).map((index) => learner.does(finishStep(lesson, index)));
}

const pending = ({ progress }: Learner) => pendingLesson(LESSONS, progress.lessons);

test("Lesson 2, left after step 3, is in progress and continues at step 4", () => {
  const learner = new Learner();
  study(learner, second, 3);
  const { lessons } = learner.progress;
  expect(pending(learner)).toBe(second);
  expect(statusOf(first, lessons)).toBe("notStarted");
  expect(statusOf(second, lessons)).toBe("inProgress");
  expect(stepsDoneOf(second, lessons)).toBe(3);
  expect(percentDone([second], lessons)).toBe(60);
});

test("Continue opens the lesson last left in progress, otherwise the first not done", () => {
  const learner = new Learner();
  study(learner, second, 1);
  learner.waits(1);
  study(learner, third, 1);
  expect(pending(learner)).toBe(third);
  study(learner, third);
  expect(pending(learner)).toBe(second);
  study(learner, second);
  expect(pending(learner)).toBe(first);
});

test("a word set pays 5 and the last step 50, once each", () => {
  const learner = new Learner();
  expect(first.steps.map(({ kind }) => kind).join()).toBe("words,listening,words,verbs,quiz");
  expect(study(learner, first, 2)).toEqual([5, 0]);
  expect(study(learner, first)).toEqual([0, 0, 5, 0, 50]);
  expect(study(learner, first)).toEqual([0, 0, 0, 0, 0]);
  expect(statusOf(first, learner.progress.lessons)).toBe("done");
});

test("a lesson cannot be finished by jumping to its last step", () => {
  const learner = new Learner();
  expect(learner.does(finishStep(first, 4))).toBe(0);
  expect(learner.progress.lessons).toEqual({});
});

test("a word set adds its words to review, and leaves an existing card alone", () => {
  const tren = { ...newCard(NOON), intervalDays: 40 };
  const learner = new Learner({ cards: { tren } });
  study(learner, first, 1);
  expect(Object.keys(learner.progress.cards)).toEqual(first.steps[0].refIds);
  expect(learner.progress.cards.tren).toEqual(tren);
});

test("a finished lesson leads to the next one not done, and the last to one that was skipped", () => {
  const learner = new Learner();
  const last = LESSONS.at(-1);
  for (const lesson of [second, third, last]) study(learner, lesson);
  expect(lessonAfter(second, LESSONS, learner.progress.lessons)).toBe(LESSONS[3]);
  expect(lessonAfter(last, LESSONS, learner.progress.lessons)).toBe(first);
});

test("a lesson that an update has shortened can still be finished", () => {
  const learner = new Learner();
  study(learner, first, 4);
  const shortened = { ...first, steps: first.steps.slice(2) };
  expect(learner.does(finishStep(shortened, 2))).toBe(50);
});

test("pressing only Continue walks the whole course in order, to 100%", () => {
  const learner = new Learner();
  const steps = LESSONS.flatMap((lesson) => lesson.steps.map(({ kind }) => ({ lesson, kind })));
  for (const { lesson } of steps) {
    expect(percentDone(LESSONS, learner.progress.lessons)).toBeLessThan(100);
    expect(pending(learner)).toBe(lesson);
    learner.does(finishStep(lesson, stepsDoneOf(lesson, learner.progress.lessons)));
  }

  const { lessons, cards, stats } = learner.progress;
  const wordSets = steps.filter(({ kind }) => kind === "words");
  expect(percentDone(LESSONS, lessons)).toBe(100);
  expect(countDone(LESSONS, lessons)).toBe(LESSONS.length);
  expect(pending(learner)).toBeUndefined();
  expect(lessonAfter(LESSONS.at(-1), LESSONS, lessons)).toBeUndefined();
  expect(deckOf(cards)).toHaveLength(1963);
  expect(stats.totalPoints).toBe(50 * LESSONS.length + 5 * wordSets.length);
});
