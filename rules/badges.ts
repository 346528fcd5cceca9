import type { Badge, BadgeRule } from "@/types/content";
import type { ActivityKind, Progress, Table, Tally } from "@/types/progress";

import { rowsOf } from "./changes";
import { levelOf } from "./levels";
import { masteryOf } from "./mastery";
import { isMastered } from "./scheduling";

function count<Row>(table: Table<Row>, counts: (row: Row) => boolean): number {
  return rowsOf(table).filter(counts).length;
}

function lifetime({ log, totals }: Progress, kind: ActivityKind, field: keyof Tally): number {
  const tallies = [
    ...rowsOf(totals).map(({ answers }) => answers[kind]),
    ...rowsOf(log).filter((entry) => entry.kind === kind),
  ];
  return tallies.reduce((sum, tally) => sum + (tally?.[field] ?? 0), 0);
}

/** The figure that each rule holds against a badge's target. */
export const MEASURES: Record<BadgeRule, (progress: Progress) => number> = {
  lessonsDone: ({ lessons }) => count(lessons, ({ status }) => status === "done"),
  bestStreak: ({ stats }) => stats.bestStreak,
  level: ({ stats }) => levelOf(stats.totalPoints),
  cardsReviewed: (progress) => lifetime(progress, "review", "total"),
  wordsMastered: ({ cards }) => count(cards, isMastered),
  listeningDone: ({ listening }) => count(listening, ({ best }) => best !== undefined),
  listeningPerfect: ({ listening }) => count(listening, ({ best, total }) => best === total),
  listeningExams: ({ listening }) => count(listening, ({ examPassed }) => examPassed),
  formsTyped: (progress) => lifetime(progress, "verbPractice", "correct"),
  accentsTyped: ({ forms }) => count(forms, ({ accented, run }) => accented && run > 0),
  formsMastered: ({ forms }) => count(forms, (form) => masteryOf(form) === "mastered"),
  quizAnswers: (progress) => lifetime(progress, "quiz", "correct"),
  grammarPerfect: ({ grammar }) => count(grammar, ({ best, total }) => best === total),
  rolePlays: ({ dialogues }) => count(dialogues, ({ rolePlayed }) => rolePlayed),
  // The score at the top of a list won gold when it was set.
  gamesWithGold: ({ scores }) => count(scores, (topTen) => topTen.length > 0),
};

export function newlyEarned(badges: Badge[], progress: Progress): Badge[] {
  return badges.filter(
    ({ id, rule, target }) => !progress.badges[id] && MEASURES[rule](progress) >= target
  );
}
