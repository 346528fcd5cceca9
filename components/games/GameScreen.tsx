import { randomUUID } from "expo-crypto";
import { type ComponentType, type ReactNode } from "react";

import { haptic } from "@/device/haptics";
import { freshSeed } from "@/device/seed";
import { useProgress } from "@/hooks/useProgress";
import { useRecord } from "@/hooks/useRecord";
import { useRound } from "@/hooks/useRound";
import { finishGame, type GameResult, rankOf } from "@/rules/games/topScores";
import type { Game } from "@/types/progress";

import type { GameProps } from "./GameFrame";
import { GameOver } from "./GameOver";
import { GameStart } from "./GameStart";
import { Shootout } from "./Shootout";
import { SpeedRound } from "./SpeedRound";
import { WordBuilder } from "./WordBuilder";
import { WordMatch } from "./WordMatch";

const BOARDS: Record<Game, ComponentType<GameProps>> = {
  match: WordMatch,
  speed: SpeedRound,
  shootout: Shootout,
  builder: WordBuilder,
};

type Stage =
  | { name: "start" }
  | { name: "play"; seed: number }
  | { name: "over"; result: GameResult; rank?: number };

export function GameScreen({ game }: { game: Game }): ReactNode {
  const record = useRecord();
  const topScores = useProgress("scores")[game] ?? [];
  const [stage, advance] = useRound<Stage>(() => ({ name: "start" }));
  const Board = BOARDS[game];

  function play(): void {
    advance(() => ({ name: "play", seed: freshSeed() }));
  }

  function end(result: GameResult): void {
    const rank = rankOf(result.score, topScores);
    if (!advance((current) => (current.name === "play" ? { name: "over", result, rank } : current)))
      return;
    if (rank) haptic("correct");
    record(finishGame(game, result.score, randomUUID()));
  }

  if (stage.name === "start") return <GameStart game={game} onPlay={play} />;
  if (stage.name === "play") return <Board key={stage.seed} seed={stage.seed} onEnd={end} />;
  return <GameOver game={game} result={stage.result} rank={stage.rank} onPlay={play} />;
}
