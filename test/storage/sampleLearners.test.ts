import { deckOf, LESSONS } from "@/course/lessons";
import { sampleLearner } from "@/dev/sampleLearners";
import { rowsOf } from "@/rules/changes";
import { dueBy } from "@/rules/deck";
import { pointsPerDay } from "@/rules/history";
import { pendingLesson, statusOf } from "@/rules/lessons";
import { allTotals } from "@/rules/log";
import { masteryOf } from "@/rules/mastery";
import { isMastered } from "@/rules/scheduling";
import { visibleStreak } from "@/rules/streak";

import { TODAY } from "./stores";

describe("the five-week learner", () => {
  const progress = sampleLearner("weeks", TODAY);

  it("is the same every time", () => {
    expect(sampleLearner("weeks", TODAY)).toEqual(progress);
  });

  it("has every state that a screenshot should show", () => {
    const { stats, cards, lessons, listening, forms } = progress;

    expect(visibleStreak(stats, TODAY)).toBe(12);
    expect(pointsPerDay(allTotals(progress), TODAY).map(({ points }) => points)).toContain(0);
    expect(statusOf(pendingLesson(LESSONS, lessons), lessons)).toBe("inProgress");
    expect(dueBy(deckOf(cards), TODAY)).not.toEqual([]);
    expect(rowsOf(cards).some(isMastered)).toBe(true);
    expect(rowsOf(listening).some(({ examPassed }) => examPassed)).toBe(true);
    expect(rowsOf(listening).some(({ best, total }) => best < total)).toBe(true);
    expect(new Set(rowsOf(forms).map(masteryOf))).toEqual(
      new Set(["missed", "learning", "mastered"])
    );
  });
});
