import { range, uniq } from "es-toolkit";

import { EXERCISES } from "@/course/listening";
import {
  countScored,
  exerciseToTry,
  markAttempt,
  newAttempt,
  optionOrders,
  sentenceAt,
  submitAttempt,
  withHeard,
} from "@/rules/listening";
import type { Attempt } from "@/types/progress";

import { attemptAt } from "./attempts";
import { anySeed, forAll } from "./forAll";
import { Learner, NOON } from "./Learner";

const [exercise] = EXERCISES;
const { id, duration } = exercise;
const perfect = attemptAt(exercise);

function submit(learner: Learner, attempt: Attempt) {
  const points = learner.does(submitAttempt(exercise, attempt));
  return { points, ...learner.progress.listening[id] };
}

describe("marks", () => {
  test("every attempt pays 5 for each right answer, and the best never drops", () => {
    const learner = new Learner();
    expect(submit(learner, attemptAt(exercise, 0))).toMatchObject({ points: 0, best: 0, total: 3 });
    expect(submit(learner, attemptAt(exercise, 2))).toMatchObject({ points: 10, best: 2 });
    expect(submit(learner, attemptAt(exercise, 1))).toMatchObject({ points: 5, best: 2 });
  });

  test("equalling the best is not a new best", () => {
    const record = submit(new Learner(), attemptAt(exercise, 2));
    expect(markAttempt(exercise, attemptAt(exercise, 2), record, NOON).newBest).toBe(false);
    expect(markAttempt(exercise, perfect, record, NOON).newBest).toBe(true);
    expect(markAttempt(exercise, perfect, undefined, NOON).newBest).toBe(false);
  });

  test("an attempt that read the transcript pays, but sets no best", () => {
    const learner = new Learner();
    const result = submit(learner, { ...perfect, readTranscript: true });
    expect(result).toMatchObject({ points: 15, best: undefined, examPassed: false });
    expect(countScored(EXERCISES, learner.progress.listening)).toBe(0);
  });

  test("submitting clears the saved attempt", () => {
    const learner = new Learner({ attempts: { [id]: perfect } });
    submit(learner, perfect);
    expect(learner.progress.attempts).toEqual({});
  });
});

describe("the exam mark", () => {
  test.each([
    ["one hearing", true, perfect],
    ["two hearings, one faster", true, withHeard(perfect, duration, 1.5)],
    ["more than two hearings", false, withHeard(perfect, duration + 1, 1)],
    ["a moment at 0.75×", false, withHeard(withHeard(perfect, 1, 0.75), 1, 1)],
    ["a wrong answer", false, attemptAt(exercise, 2)],
    ["no hearing at all", false, { ...newAttempt(1), answers: perfect.answers }],
  ])("after %s: %s", (_name, earned, attempt) => {
    expect(submit(new Learner(), attempt).examPassed).toBe(earned);
  });

  test("goes only to the day's first attempt, and is then kept", () => {
    const learner = new Learner();
    submit(learner, attemptAt(exercise, 2));
    expect(submit(learner, perfect).examPassed).toBe(false);
    learner.waits(1);
    expect(submit(learner, perfect).examPassed).toBe(true);
    expect(submit(learner, attemptAt(exercise, 0)).examPassed).toBe(true);
  });
});

test("an attempt keeps its order of options, and shows each once", () => {
  forAll(anySeed, (seed) => {
    const orders = optionOrders(exercise, seed);
    expect(optionOrders(exercise, seed)).toEqual(orders);
    expect(orders.map((order) => [...order].sort().join(""))).toEqual(["012", "012", "012"]);
  });
});

test("attempts differ in their order of options", () => {
  expect(uniq(range(100).map((seed) => optionOrders(exercise, seed)[0].join()))).toHaveLength(6);
});

test("the transcript follows the audio, holding a sentence through the pause after it", () => {
  const sentences = [
    { start: 2, end: 4 },
    { start: 5, end: 8 },
  ];
  const followed = [0, 2, 4.5, 5, 9].map((seconds) => sentenceAt(sentences, seconds));
  expect(followed).toEqual([-1, 0, 0, 1, 1]);
});

test("the next to try lacks a score, then full marks, then the exam mark", () => {
  const learner = new Learner();
  const next = () => EXERCISES.indexOf(exerciseToTry(EXERCISES, learner.progress.listening));
  const take = (index: number, score?: number) =>
    learner.does(submitAttempt(EXERCISES[index], attemptAt(EXERCISES[index], score)));
  take(0, 1);
  take(1, 1);
  expect(next()).toBe(2);
  for (const index of [0, ...range(2, 21)]) take(index);
  expect(next()).toBe(1);
  learner.waits(1);
  take(1);
  expect(next()).toBe(0);
  take(0);
  expect(next()).toBe(-1);
});
