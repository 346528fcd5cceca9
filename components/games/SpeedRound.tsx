import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Circle } from "react-native-svg";

import { OptionList } from "@/components/quiz/OptionList";
import { Box } from "@/components/ui/Box";
import { Pill } from "@/components/ui/Pill";
import { ARC, Ring, RING_LENGTH } from "@/components/ui/Ring";
import { Text } from "@/components/ui/Text";
import { Headword } from "@/components/words/WordEntry";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { useCountdown } from "@/hooks/useCountdown";
import { type GameClock, useAlarm, useGameClock } from "@/hooks/useGameClock";
import { useRound } from "@/hooks/useRound";
import { useVerdictSignal } from "@/hooks/useVerdictSignal";
import { answerSpeed, SPEED_MILLISECONDS } from "@/rules/games/speed";
import { nextInVolley, replyEndsAt, startVolley } from "@/rules/games/volley";
import { meaningOf } from "@/rules/words";

import { GameFrame, type GameProps } from "./GameFrame";

const HURRY_SECONDS = 10;

const Arc = Animated.createAnimatedComponent(Circle);

function Countdown({ clock, size }: { clock: GameClock; size: number }): ReactNode {
  const { colours, strings } = usePreferences();
  const { secondsLeft, fractionLeft } = useCountdown(clock, 0, SPEED_MILLISECONDS);
  const runDown = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - fractionLeft.get()),
  }));
  const tone = secondsLeft <= HURRY_SECONDS ? "incorrect" : "accent";

  return (
    <Ring
      size={size}
      accessible
      role="timer"
      aria-label={strings.games.secondsLeft(secondsLeft)}
      arc={<Arc {...ARC} stroke={colours[tone]} animatedProps={runDown} />}
    >
      <Text size={size > 100 ? "hero" : "heading"} strong tone={tone}>
        {secondsLeft}
      </Text>
    </Ring>
  );
}

export function SpeedRound({ seed, onEnd }: GameProps): ReactNode {
  const { strings, language } = usePreferences();
  const { short, sideways } = useLayout();
  const vocabulary = useVocabulary();
  const signal = useVerdictSignal();
  const clock = useGameClock();
  const [volley, advance] = useRound(() => startVolley(vocabulary, seed));
  const { word, options, answerIndex } = volley.question;

  useAlarm(clock, SPEED_MILLISECONDS, () => onEnd(volley));
  useAlarm(clock, replyEndsAt(volley), () =>
    advance((current) => nextInVolley(vocabulary, current, clock.elapsed()))
  );

  function choose(option: number): void {
    const next =
      clock.running && advance((current) => answerSpeed(current, option, clock.elapsed()));
    if (next) signal(option === answerIndex);
  }

  return (
    <GameFrame game="speed" clock={clock}>
      <Box row={sideways} gap={8} style={styles.stage}>
        <Box centred grow={sideways} gap={short ? 8 : 20} style={styles.stage}>
          <Box centred row={short} gap={12}>
            <Countdown clock={clock} size={short ? 72 : 148} />
            <Pill icon="bolt">{`${strings.games.score} ${volley.score}`}</Pill>
          </Box>
          <Headword word={word} centred />
        </Box>
        <Box grow={sideways}>
          <OptionList
            choices={{
              answerIndex,
              lang: language,
              options: options.map((option) => meaningOf(option, language)),
            }}
            reply={volley.reply}
            onChoose={choose}
          />
        </Box>
      </Box>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
});
