import type { ReactNode } from "react";

import { Card } from "@/components/ui/Box";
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
      stage="low"
      onFinish={onPlay}
      finishLabel={strings.games.start}
      result={<Message hero icon={PLACES[game].icon} title={goal} text={rules} />}
    >
      <Section label={strings.games.scoring}>
        <Card gap={8}>
          <Text>{scoring}</Text>
          {keyboard && <Text size="small" tone="muted">{`${keys} ${strings.games.pauseKey}`}</Text>}
        </Card>
      </Section>
      <Section label={strings.games.yourBest}>
        <TopScores game={game} limit={3} />
      </Section>
    </Summary>
  );
}
