import { range, sumBy } from "es-toolkit";
import { array, boolean, integer, record } from "fast-check";

import { MEASURES } from "@/rules/badges";
import { dateKey } from "@/rules/calendar";
import { finishGame } from "@/rules/games/topScores";
import { accuracyTrend, pointsPerDay } from "@/rules/history";
import { allTotals } from "@/rules/log";
import { answerQuestion } from "@/rules/quizzes";

import { forAll } from "./forAll";
import { Learner } from "./Learner";

function answer(learner: Learner, ...results: boolean[]) {
  for (const correct of results) learner.does(answerQuestion("quiz", "arbol", correct));
}

describe("the log", () => {
  test("loses no point and no answer as it folds, even if the date goes back", () => {
    const step = record({ days: integer({ min: -2, max: 6 }), correct: boolean() });
    const check = (steps: { days: number; correct: boolean }[]) => {
      const learner = new Learner();
      let right = 0;
      for (const { days, correct } of steps) {
        learner.waits(days);
        answer(learner, correct);
        right += Number(correct);
        const totals = Object.values(allTotals(learner.progress));
        expect(sumBy(totals, ({ points }) => points)).toBe(5 * right);
      }
      expect(learner.progress.stats.totalPoints).toBe(5 * right);
      expect(MEASURES.quizAnswers(learner.progress)).toBe(right);
    };
    forAll(array(step, { maxLength: 400, size: "max" }), check, 20);
  });

  test("stays small over three years, and still knows each of the last 30 days", () => {
    const learner = new Learner();
    for (const day of range(1, 1096)) {
      learner.waits(1);
      learner.does(finishGame("speed", 10 * day, `${day}`));
    }
    const { log, totals } = learner.progress;
    expect(Object.keys(log).length + Object.keys(totals).length).toBeLessThan(200);
    const chart = pointsPerDay(allTotals(learner.progress), learner.now);
    expect(chart.map(({ points }) => points)).toEqual(range(1066, 1096));
  });
});

test("the chart covers 30 days up to today, with 0 for a day off", () => {
  const learner = new Learner();
  answer(learner, true, true, true);
  learner.waits(1);
  answer(learner, true, true);
  learner.waits(29);
  answer(learner, true, false);
  const chart = pointsPerDay(allTotals(learner.progress), learner.now);
  expect(chart.map(({ points }) => points)).toEqual([10, ...Array(28).fill(0), 5]);
  expect(dateKey(chart[29].date)).toBe("2027-02-14");
});

describe("accuracy", () => {
  test("compares the last 7 days with the 28 before them", () => {
    const learner = new Learner();
    answer(learner, true, true, true);
    learner.waits(1);
    answer(learner, false, false);
    learner.waits(27);
    answer(learner, true, false);
    learner.waits(1);
    answer(learner, true, true, false);
    learner.waits(6);
    const trend = accuracyTrend(allTotals(learner.progress), "quiz", learner.now);
    expect(trend).toEqual({ thisWeek: 67, before: 25 });
  });

  test("tells no answers from no right answers", () => {
    const learner = new Learner();
    answer(learner, false);
    const totals = allTotals(learner.progress);
    expect(accuracyTrend(totals, "quiz", learner.now)).toEqual({ thisWeek: 0 });
    expect(accuracyTrend(totals, "listening", learner.now)).toEqual({});
  });
});
