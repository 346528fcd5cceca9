import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFound } from "@/components/frame/NotFound";
import { GameScreen } from "@/components/games/GameScreen";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { GAMES } from "@/rules/games/topScores";

export default function GameRoute(): ReactNode {
  const parameters = useLocalSearchParams();
  const game = GAMES.find((name) => name === parameters.game);
  if (!game) return <NotFound />;
  return (
    <VocabularyProvider>
      <GameScreen key={game} game={game} />
    </VocabularyProvider>
  );
}
