import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { lazyScreen } from "@/components/frame/lazyScreen";
import { NotFound } from "@/components/frame/NotFound";
import { VocabularyProvider } from "@/contexts/VocabularyContext";
import { GAMES } from "@/rules/games/topScores";

const GameScreen = lazyScreen("GameScreen");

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
