import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ActionCard } from "@/components/ui/ActionCard";
import { Appear } from "@/components/ui/Appear";
import { Box } from "@/components/ui/Box";
import { Icon } from "@/components/ui/Icon";
import { optionState } from "@/components/ui/Option";
import { Pill } from "@/components/ui/Pill";
import { Label, Text } from "@/components/ui/Text";
import { TimeBar } from "@/components/ui/TimeBar";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { useCountdown } from "@/hooks/useCountdown";
import { type GameClock, useAlarm, useGameClock } from "@/hooks/useGameClock";
import { useKeys } from "@/hooks/useKeys";
import { useRound } from "@/hooks/useRound";
import { useVerdictSignal } from "@/hooks/useVerdictSignal";
import { LIVES, livesLeft, shoot, SHOT_MILLISECONDS } from "@/rules/games/shootout";
import { nextInVolley, replyEndsAt, startVolley, type Volley } from "@/rules/games/volley";
import { meaningOf, withArticle } from "@/rules/words";

import { GameFrame, type GameProps } from "./GameFrame";
import { Target } from "./Target";

function Wanted({ volley, clock }: { volley: Volley; clock: GameClock }): ReactNode {
  const { strings, language } = usePreferences();
  const { reply, askedAt, question } = volley;
  const fuse = { ...clock, running: clock.running && !reply };
  const { secondsLeft, fractionLeft } = useCountdown(fuse, askedAt, SHOT_MILLISECONDS);
  const timedOut = reply && reply.option === undefined;
  return (
    <Box gap={6} style={styles.wanted}>
      <Box spread>
        <Label tone={timedOut ? "incorrect" : "muted"}>
          {timedOut ? strings.games.tooSlow : strings.games.hitTheWord}
        </Label>
        <Text size="caption" tone="muted">{`${secondsLeft}\u00A0s`}</Text>
      </Box>
      <Box centred style={styles.meaning}>
        <Text
          role="heading"
          aria-level={2}
          size={language === "es" ? "body" : "heading"}
          strong
          centred
        >
          {meaningOf(question.word, language)}
        </Text>
      </Box>
      <TimeBar fractionLeft={fractionLeft} />
    </Box>
  );
}

export function Shootout({ seed, onEnd }: GameProps): ReactNode {
  const { games } = usePreferences().strings;
  const vocabulary = useVocabulary();
  const signal = useVerdictSignal();
  const clock = useGameClock();
  const [volley, advance] = useRound(() => startVolley(vocabulary, seed));
  const { question, reply, askedAt } = volley;
  const lives = livesLeft(volley);

  function fire(target?: number): void {
    const next = clock.running && advance((current) => shoot(current, target, clock.elapsed()));
    if (next) signal(Boolean(next.reply?.correct));
  }

  useAlarm(clock, replyEndsAt(volley) ?? askedAt + SHOT_MILLISECONDS, () => {
    if (!reply) fire();
    else if (lives === 0) onEnd(volley);
    else advance((current) => nextInVolley(vocabulary, current, clock.elapsed()));
  });
  useKeys((key) => Number(key) - 1 in question.options && (() => fire(Number(key) - 1)));

  return (
    <GameFrame
      game="shootout"
      status={
        <>
          <Box row gap={4} accessible role="img" aria-label={games.lives(lives)}>
            {Array.from({ length: LIVES }, (_item, life) => (
              <Appear key={`${life} ${life < lives}`} spring>
                <Icon
                  name={life < lives ? "life" : "lifeLost"}
                  tone={life < lives ? "incorrect" : "muted"}
                  size={28}
                />
              </Appear>
            ))}
          </Box>
          <Pill icon="target">{`${games.score} ${volley.score}`}</Pill>
        </>
      }
      clock={clock}
      footer={
        <ActionCard>
          <Wanted key={askedAt} volley={volley} clock={clock} />
        </ActionCard>
      }
    >
      <Box style={styles.range}>
        {question.options.map((word, lane) => (
          <Target
            key={lane}
            lane={lane}
            text={withArticle(word)}
            state={optionState(lane, question.answerIndex, reply)}
            moving={clock.running && !reply}
            onHit={() => fire(lane)}
          />
        ))}
      </Box>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  range: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "space-around",
    columnGap: 20,
  },
  wanted: { paddingHorizontal: 6, paddingBottom: 8 },
  meaning: { minHeight: 52 },
});
