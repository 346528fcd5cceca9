import { nat } from "fast-check";

import { levelOf, standingOf } from "@/rules/levels";
import { answerQuestion } from "@/rules/quizzes";

import { forAll } from "./forAll";
import { Learner, NOON } from "./Learner";

describe("an activity", () => {
  test("a right quiz answer at 95 points makes 100 and level 2", () => {
    const learner = new Learner({ stats: { totalPoints: 95 } });
    expect(levelOf(95)).toBe(1);
    learner.does(answerQuestion("quiz", "arbol", true));
    expect(learner.progress.stats.totalPoints).toBe(100);
    expect(levelOf(100)).toBe(2);
  });

  test("a wrong answer earns nothing, but is logged and counts for the streak", () => {
    const learner = new Learner();
    expect(learner.does(answerQuestion("quiz", "arbol", false))).toBe(0);
    expect(learner.progress.stats).toMatchObject({ currentStreak: 1, bestStreak: 1 });
    expect(Object.values(learner.progress.log)).toEqual([
      { kind: "quiz", refId: "arbol", points: 0, correct: 0, total: 1, at: NOON.getTime() },
    ]);
  });

  test("leaves the earlier progress, and the tables that it does not touch, as they were", () => {
    const learner = new Learner();
    const before = learner.progress;
    const snapshot = JSON.stringify(before);
    learner.does(answerQuestion("quiz", "arbol", true));
    expect(JSON.stringify(before)).toBe(snapshot);
    expect(learner.progress.cards).toBe(before.cards);
  });
});

describe("levels", () => {
  test.each([
    [0, 1, "beginner"],
    [299, 2, "beginner"],
    [1499, 5, "beginner"],
    [1500, 6, "intermediate"],
    [5499, 10, "intermediate"],
    [5500, 11, "advanced"],
    [11_999, 15, "advanced"],
    [12_000, 16, "expert"],
    [18_999, 19, "expert"],
    [19_000, 20, "expert"],
  ])("%i points are level %i, %s", (points, level, rank) => {
    expect(standingOf(points)).toMatchObject({ level, rank });
  });

  test("level n runs from 50·n·(n−1) points up to the next level", () => {
    forAll(nat(18_999), (points) => {
      const { level, nextAt } = standingOf(points);
      expect(points).toBeGreaterThanOrEqual(50 * level * (level - 1));
      expect(nextAt).toBe(50 * (level + 1) * level);
      expect(points).toBeLessThan(nextAt);
    });
  });

  test("the bar fills within a level, and stays full at level 20", () => {
    expect([100, 150, 200].map((points) => standingOf(points).fraction)).toEqual([0, 0.25, 0.5]);
    expect(standingOf(1_000_000)).toEqual({ level: 20, rank: "expert", fraction: 1 });
  });
});
