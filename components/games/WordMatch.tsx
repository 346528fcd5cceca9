import { zip } from "es-toolkit/array/zip";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withDelay, withTiming } from "react-native-reanimated";

import { Box } from "@/components/ui/Box";
import { joinStyles } from "@/components/ui/joinStyles";
import { KeyHint, OPTION_LOOKS, OptionMark, type OptionState } from "@/components/ui/Option";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FADE_MILLISECONDS, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { clipOf } from "@/course/clips";
import { useGameClock, useSeconds } from "@/hooks/useGameClock";
import { useKeys } from "@/hooks/useKeys";
import { useRound } from "@/hooks/useRound";
import { useSound } from "@/hooks/useSound";
import { useVerdictSignal } from "@/hooks/useVerdictSignal";
import { dealMatch, matchResult, PAIRS, type Pick, pickTile, type Side } from "@/rules/games/match";
import { seededRandom } from "@/rules/random";
import { meaningOf, withArticle } from "@/rules/words";

import { GameFrame, type GameProps } from "./GameFrame";

const KEYS: Record<Side, string[]> = { words: [..."123456"], meanings: [..."ABCDEF"] };
const SIZES = ["title", "body", "small", "caption"] as const;
const SIDES: Side[] = ["words", "meanings"];

type TileProps = { pick: Pick; state: OptionState; shortcut: string; onPress: () => void };

function Tile({ pick: { side, word }, state, shortcut, onPress }: TileProps): ReactNode {
  const { language } = usePreferences();
  const { narrow, roomy } = useLayout();
  const cleared = state === "correct";
  const clearing = useAnimatedStyle(() => ({
    opacity: withDelay(FADE_MILLISECONDS, withTiming(cleared ? 0 : 1)),
    transform: [{ scale: withDelay(FADE_MILLISECONDS, withTiming(cleared ? 0.8 : 1)) }],
  }));
  const spanish = side === "words";
  const definition = !spanish && language === "es";
  // A step down the scale for a phone, another for a small one, and another for a definition.
  const size = SIZES[Number(!roomy) + Number(narrow) + Number(language === "es")];

  return (
    <Animated.View aria-hidden={cleared} style={[{ flex: definition ? 1.35 : 1 }, clearing]}>
      <Touchable
        row
        gap={4}
        role="checkbox"
        accessibilityLanguage={spanish ? "es" : language}
        aria-checked={state === "chosen"}
        disabled={cleared}
        keepsFocus
        onPress={onPress}
        style={joinStyles(styles, "tile", { roomy })}
        {...OPTION_LOOKS[state]}
      >
        <KeyHint>{shortcut}</KeyHint>
        <Text
          size={size}
          strong={spanish}
          lang={spanish ? "es" : language}
          centred
          style={styles.text}
        >
          {spanish ? withArticle(word) : meaningOf(word, language)}
        </Text>
        <Box style={styles.mark}>{state !== "chosen" && <OptionMark state={state} />}</Box>
      </Touchable>
    </Animated.View>
  );
}

export function WordMatch({ seed, onEnd }: GameProps): ReactNode {
  const { games } = usePreferences().strings;
  const vocabulary = useVocabulary();
  const { largeText } = useLayout();
  const sound = useSound();
  const signal = useVerdictSignal();
  const clock = useGameClock();
  const seconds = useSeconds(clock, 0);
  const [board, advance] = useRound(() => dealMatch(vocabulary, seededRandom(seed)));

  function choose(pick: Pick): void {
    const next = clock.running && advance((current) => pickTile(current, pick));
    if (!next) return;
    if (next.wrong.length > 0) signal(false);
    if (!next.matched.includes(pick.word)) return;
    signal(true);
    if (next.matched.length === PAIRS) onEnd(matchResult(next, clock.elapsed()));
    else sound.play(clipOf.word(pick.word));
  }

  useKeys((key) => {
    const side = SIDES.find((name) => KEYS[name].includes(key.toUpperCase()));
    return (
      side && (() => choose({ side, word: board[side][KEYS[side].indexOf(key.toUpperCase())] }))
    );
  });

  function stateOf({ side, word }: Pick): OptionState {
    const isThis = (other?: Pick): boolean => other?.side === side && other.word === word;
    if (board.matched.includes(word)) return "correct";
    if (board.wrong.some(isThis)) return "incorrect";
    return isThis(board.picked) ? "chosen" : "plain";
  }

  const [words, meanings] = SIDES.map((side) =>
    board[side].map((word, line) => {
      const pick = { side, word };
      return (
        <Tile
          key={side}
          pick={pick}
          state={stateOf(pick)}
          shortcut={KEYS[side][line]}
          onPress={() => choose(pick)}
        />
      );
    })
  );
  // Large text needs the whole width for each tile.
  const rows = largeText ? [...words, ...meanings] : zip(words, meanings);

  return (
    <GameFrame
      game="match"
      status={
        <>
          <Pill>{games.pairs(board.matched.length, PAIRS)}</Pill>
          <Pill>{games.mistakes(board.mistakes.length)}</Pill>
          <Pill>{`${seconds} s`}</Pill>
        </>
      }
      clock={clock}
    >
      <Box gap={8} style={styles.board}>
        {rows.map((tiles, line) => (
          <Box key={line} gap={8} style={styles.line}>
            {tiles}
          </Box>
        ))}
      </Box>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  line: { flexGrow: 1, flexDirection: "row" },
  tile: {
    flexGrow: 1,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  roomy: { minHeight: 84, paddingHorizontal: 14 },
  text: { flex: 1 },
  mark: { position: "absolute", top: -7, right: -6 },
});
