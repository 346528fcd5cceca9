import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/ui/Box";
import { Button, IconButton } from "@/components/ui/Button";
import { joinStyles } from "@/components/ui/joinStyles";
import { Message } from "@/components/ui/Message";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useToaster } from "@/contexts/ToastContext";
import type { GameClock } from "@/hooks/useGameClock";
import { useKeys } from "@/hooks/useKeys";
import type { GameResult } from "@/rules/games/topScores";
import type { Game } from "@/types/progress";

export type GameProps = { seed: number; onEnd: (result: GameResult) => void };

type Props = Pick<ScreenProps, "children" | "footer" | "phase"> & {
  game: Game;
  clock: GameClock;
  /** Pills above the board. They move into the header when height is scarce. */
  status?: ReactNode;
};

/** What every running game has: a pause that hides the board, and no toasts over its controls. */
export function GameFrame({ game, clock, status, children, footer, phase }: Props): ReactNode {
  const { strings } = usePreferences();
  const { short, sideways } = useLayout();
  const { hold } = useToaster();
  const { running } = clock;

  useEffect(() => {
    hold(true);
    return () => hold(false);
  }, [hold]);

  useKeys((key) => key === "Escape" && (running ? clock.pause : clock.resume));

  return (
    <Screen
      title={strings.places[game]}
      closeTo="/practice"
      aside={
        running && (
          <Box row gap={6}>
            {sideways && status}
            <IconButton
              icon="pause"
              label={strings.audio.pause}
              fill="card"
              onPress={clock.pause}
            />
          </Box>
        )
      }
      column={!short}
      phase={phase}
      footer={running && footer}
    >
      {!running && (
        <Message hero icon="pause" {...strings.games.paused}>
          <Button label={strings.games.resume} onPress={clock.resume} />
        </Message>
      )}
      <Box gap={short ? 8 : 16} style={joinStyles(styles, "board", { hidden: !running })}>
        {!sideways && status && (
          <Box wrap centred gap={6}>
            {status}
          </Box>
        )}
        {children}
      </Box>
    </Screen>
  );
}

const styles = StyleSheet.create({ board: { flexGrow: 1 }, hidden: { display: "none" } });
