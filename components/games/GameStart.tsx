import type { ReactNode } from "react";

import { Section } from "@/components/ui/Group";
import { Message } from "@/components/ui/Message";
import { Summary } from "@/components/ui/Summary";
import { Text } from "@/components/ui/Text";
import { PLACES } from "@/constants/places";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import type { Game } from "@/types/progress";

import { TopScores } from "./TopScores";

export function GameStart({ game, onPlay }: { game: Game; onPlay: () => void }): ReactNode {
  const { strings } = usePreferences();
  const { keyboard } = useLayout();
  const { goal, rules, scoring, keys } = strings.games[game];
  return (
    <Summary
      title={strings.places[game]}
      closeTo="/practice"
      onFinish={onPlay}
      finishLabel={strings.games.start}
      result={
        <Message icon={PLACES[game].icon} title={goal} text={rules}>
          <Text size="small" tone="muted" centred>
            {keyboard ? `${scoring} ${keys} ${strings.games.pauseKey}` : scoring}
          </Text>
        </Message>
      }
    >
      <Section label={strings.games.yourBest}>
        <TopScores game={game} limit={3} />
      </Section>
    </Summary>
  );
}
