import type { Word } from "@/types/content";
import type { Game, GameScore } from "@/types/progress";

import type { Activity } from "../activity";
import { gamePoints } from "../points";

const SCORES_KEPT = 10;

export const GAMES: Game[] = ["match", "speed", "shootout", "builder"];

export type GameResult = { score: number; missed: Word[] };
export type Medal = "gold" | "silver" | "bronze";

/** The place that a new score takes, behind older equals; none if it is not kept. */
export function rankOf(score: number, topScores: GameScore[]): number | undefined {
  const rank = topScores.filter((kept) => kept.score >= score).length + 1;
  return score > 0 && rank <= SCORES_KEPT ? rank : undefined;
}

export function medalFor(rank: number): Medal {
  if (rank === 1) return "gold";
  return rank <= 3 ? "silver" : "bronze";
}

export function finishGame(game: Game, score: number, id: string): Activity {
  return ({ scores }, now) => {
    const outcome = { kind: "game", refId: game, points: gamePoints(score) } as const;
    const topScores = [...(scores[game] ?? [])];
    const rank = rankOf(score, topScores);
    if (rank === undefined) return outcome;
    topScores.splice(rank - 1, 0, { id, score, at: now.getTime() });
    return { ...outcome, changes: { scores: { [game]: topScores.slice(0, SCORES_KEPT) } } };
  };
}
