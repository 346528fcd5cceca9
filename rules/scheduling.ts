import { addDays } from "date-fns/addDays";

import type { ReviewCard } from "@/types/progress";

export const GRADES = ["again", "hard", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

// Again enters the SM-2 ease formula as 1, so that a lapse costs 0.54.
const QUALITY: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const LOWEST_EASE = 1.3;
const MASTERED_DAYS = 21;

export function newCard(now: Date): ReviewCard {
  const at = now.getTime();
  return { ease: 2.5, intervalDays: 0, repetitions: 0, lapses: 0, dueAt: at, createdAt: at };
}

export function nextInterval(card: ReviewCard, grade: Grade): number {
  if (grade === "again" || card.repetitions === 0) return 1;
  if (card.repetitions === 1) return 6;
  // In whole hundredths, because floating point makes 25 × 2.26 a little less than 56.5.
  return Math.round((card.intervalDays * Math.round(card.ease * 100)) / 100);
}

export function schedule(card: ReviewCard, grade: Grade, now: Date): ReviewCard {
  const lapsed = grade === "again";
  const shortfall = 5 - QUALITY[grade];
  const ease = card.ease + 0.1 - shortfall * (0.08 + shortfall * 0.02);
  const intervalDays = nextInterval(card, grade);
  return {
    ...card,
    // Every step is a whole hundredth; rounding keeps floating-point dust out of the store.
    ease: Math.max(LOWEST_EASE, Math.round(ease * 100) / 100),
    intervalDays,
    repetitions: lapsed ? 0 : card.repetitions + 1,
    lapses: card.lapses + Number(lapsed),
    dueAt: addDays(now, intervalDays).getTime(),
  };
}

export function isMastered(card: ReviewCard): boolean {
  return card.intervalDays >= MASTERED_DAYS;
}
