const TOP_LEVEL = 20;

const RANKS = ["beginner", "intermediate", "advanced", "expert"] as const;
export type Rank = (typeof RANKS)[number];

function pointsForLevel(level: number): number {
  return 50 * level * (level - 1);
}

export function levelOf(points: number): number {
  let level = 1;
  while (level < TOP_LEVEL && points >= pointsForLevel(level + 1)) level += 1;
  return level;
}

/** `nextAt` is absent at the top level, where the bar is full. */
export type Standing = { level: number; rank: Rank; fraction: number; nextAt?: number };

export function standingOf(points: number): Standing {
  const level = levelOf(points);
  const rank = RANKS[Math.floor((level - 1) / 5)];
  if (level === TOP_LEVEL) return { level, rank, fraction: 1 };
  const start = pointsForLevel(level);
  const nextAt = pointsForLevel(level + 1);
  return { level, rank, nextAt, fraction: (points - start) / (nextAt - start) };
}
