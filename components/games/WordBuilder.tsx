import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/audio/PlayButton";
import { ActionCard } from "@/components/ui/ActionCard";
import { Box } from "@/components/ui/Box";
import { Button, ButtonRow, IconButton } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { VerdictLine } from "@/components/ui/VerdictLine";
import { WordKind } from "@/components/words/WordEntry";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { useVocabulary } from "@/contexts/VocabularyContext";
import { clipOf } from "@/course/clips";
import { haptic } from "@/device/haptics";
import { useGameClock } from "@/hooks/useGameClock";
import { useKeys } from "@/hooks/useKeys";
import { useRound } from "@/hooks/useRound";
import {
  dealPuzzles,
  HINT_COST,
  isOver,
  type PuzzleAction,
  puzzleReducer,
  puzzleScore,
  stateOf,
  tileForKey,
} from "@/rules/games/builder";
import { seededRandom } from "@/rules/random";
import { meaningOf } from "@/rules/words";

import { GameFrame, type GameProps } from "./GameFrame";
import { LetterBoard } from "./LetterBoard";

const FEELS = { building: "tap", skipped: "tap", wrong: "incorrect", solved: "correct" } as const;

export function WordBuilder({ seed, onEnd }: GameProps): ReactNode {
  const { strings, language } = usePreferences();
  const { games } = strings;
  const { sideways, roomy } = useLayout();
  const vocabulary = useVocabulary();
  const clock = useGameClock();
  const [{ puzzles, position }, advance] = useRound(() => ({
    puzzles: dealPuzzles(vocabulary, seededRandom(seed)),
    position: 0,
  }));
  const puzzle = puzzles[position];
  const { word, placed } = puzzle;
  const state = stateOf(puzzle);
  const over = isOver(puzzle);
  const score = sumBy(puzzles, puzzleScore);

  function act(action: PuzzleAction): void {
    const round = advance((current) => {
      const changed = puzzleReducer(current.puzzles[position], action);
      if (changed === current.puzzles[position]) return current;
      return {
        ...current,
        puzzles: current.puzzles.map((other, index) => (index === position ? changed : other)),
      };
    });
    if (round) haptic(FEELS[stateOf(round.puzzles[position])]);
  }

  function next(): void {
    if (position < puzzles.length - 1)
      advance((current) => ({ ...current, position: position + 1 }));
    else
      onEnd({
        score,
        missed: puzzles
          .filter(({ skipped, hints }) => skipped || hints > 0)
          .map((missed) => missed.word),
      });
  }

  const takeBack = (): void => act({ type: "takeBack", tile: placed[placed.length - 1] });
  const hint = (): void => act({ type: "hint" });
  const skip = (): void => act({ type: "skip" });

  useKeys((key) => {
    if (!clock.running) return undefined;
    if (over) return key === "Enter" && next;
    const tile = tileForKey(puzzle, key);
    const commands: Partial<Record<string, () => void>> = {
      Backspace: takeBack,
      "?": hint,
      ArrowRight: skip,
    };
    return tile === undefined ? commands[key] : () => act({ type: "place", tile });
  });

  const verdicts = {
    wrong: games.notYet,
    skipped: games.skipped,
    solved: `${strings.verdicts.correct} · +${puzzleScore(puzzle)}`,
  };
  return (
    <GameFrame
      game="builder"
      status={
        <>
          <Pill>{strings.countOf(position + 1, puzzles.length)}</Pill>
          <Pill>{`${games.score} ${score}`}</Pill>
        </>
      }
      clock={clock}
      phase={`${position} ${over}`}
      footer={
        <ActionCard>
          <Box row gap={10}>
            <Box grow>
              {over ? (
                <Button label={strings.next} onPress={next} />
              ) : (
                <ButtonRow>
                  <Button look="onCard" label={games.hint(HINT_COST)} keepsFocus onPress={hint} />
                  <Button look="onCard" label={games.skip} onPress={skip} />
                </ButtonRow>
              )}
            </Box>
            {over ? (
              <PlayButton clip={clipOf.word(word)} text={word.headword} size={50} autoplay />
            ) : (
              <IconButton
                icon="backspace"
                label={games.takeBackLast}
                fill="page"
                size={50}
                disabled={placed.length === 0}
                keepsFocus
                onPress={takeBack}
              />
            )}
          </Box>
        </ActionCard>
      }
    >
      <Box row={sideways} gap={8} style={styles.stage}>
        <Box
          centred
          grow={sideways}
          fill={roomy ? "card" : undefined}
          style={[styles.stage, roomy && styles.promptCard]}
        >
          <WordKind word={word} />
          <Text
            role="heading"
            aria-level={2}
            size={language === "es" ? "title" : "display"}
            strong
            centred
          >
            {meaningOf(word, language)}
          </Text>
        </Box>
        <Box grow={sideways} gap={8} style={styles.stage}>
          <Box style={styles.verdict}>
            {state !== "building" && (
              <VerdictLine
                kind={state === "solved" ? "correct" : "incorrect"}
                size="body"
                text={verdicts[state]}
                answer={over ? word.headword : ""}
                centred
              />
            )}
          </Box>
          <LetterBoard
            puzzle={puzzle}
            onPress={(tile) => act({ type: placed.includes(tile) ? "takeBack" : "place", tile })}
          />
        </Box>
      </Box>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  promptCard: { borderRadius: RADIUS.card, padding: GUTTER },
  verdict: { minHeight: 26 },
});
