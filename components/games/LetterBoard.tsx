import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Box } from "@/components/ui/Box";
import { OPTION_LOOKS, type OptionState } from "@/components/ui/Option";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FADE_MILLISECONDS, RADIUS } from "@/constants/layout";
import { useLayout } from "@/contexts/LayoutContext";
import { usePreferences } from "@/contexts/PreferencesContext";
import { type Puzzle, type PuzzleState, stateOf } from "@/rules/games/builder";

const TILE_SIZE = { phone: 54, roomy: 76 };
const ABOVE_RACK = 22;
const RACK_GAP = 7;
const SLOT_GAP = 3;
const RACK_COLUMNS = 5;
const FLIGHT = { duration: FADE_MILLISECONDS };

const PLACED: Record<PuzzleState, OptionState> = {
  building: "chosen",
  skipped: "chosen",
  wrong: "incorrect",
  solved: "correct",
};

type Board = { width: number; tileSize: number };
type Spot = { left: number; top: number; width: number; height: number };

/** The `index`th of `count` tiles in a centred row. */
function spotIn(board: Board, count: number, index: number, gap: number, top: number): Spot {
  const columns = Math.max(count, RACK_COLUMNS);
  const width = Math.min(board.tileSize, (board.width - gap * (columns - 1)) / columns);
  const start = (board.width - count * (width + gap) + gap) / 2;
  return { left: start + index * (width + gap), top, width, height: board.tileSize };
}

type TileProps = {
  letter: string;
  label: string;
  spot: Spot;
  state: OptionState;
  onPress: () => void;
};

function Tile({ letter, label, spot, state, onPress }: TileProps): ReactNode {
  const { left, top, width, height } = spot;
  const flying = useAnimatedStyle(() => ({
    left: withTiming(left, FLIGHT),
    top: withTiming(top, FLIGHT),
    width: withTiming(width, FLIGHT),
  }));
  return (
    <Animated.View style={[styles.spot, { height }, flying]}>
      <Touchable
        grow
        centred
        aria-label={label}
        accessibilityLanguage={label === letter ? "es" : undefined}
        keepsFocus
        onPress={onPress}
        style={styles.tile}
        {...OPTION_LOOKS[state]}
        {...(state === "plain" && { outline: "hairline" })}
      >
        <Text size={width < 40 ? "heading" : "display"} strong lang="es">
          {letter}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

export function LetterBoard({
  puzzle,
  onPress,
}: {
  puzzle: Puzzle;
  onPress: (tile: number) => void;
}): ReactNode {
  const { games } = usePreferences().strings;
  const [width, setWidth] = useState(0);
  const { word, tiles, placed } = puzzle;
  const tileSize = TILE_SIZE[useLayout().roomy ? "roomy" : "phone"];
  const board = { width, tileSize };
  const rackTop = tileSize + ABOVE_RACK;
  const secondRowTop = rackTop + tileSize + RACK_GAP;
  const columns = Math.max(RACK_COLUMNS, Math.floor((width + RACK_GAP) / (tileSize + RACK_GAP)));
  const firstRow = tiles.length <= columns ? tiles.length : Math.ceil(tiles.length / 2);

  const slotSpot = (slot: number): Spot => spotIn(board, tiles.length, slot, SLOT_GAP, 0);
  const rackSpot = (tile: number): Spot =>
    tile < firstRow
      ? spotIn(board, firstRow, tile, RACK_GAP, rackTop)
      : spotIn(board, tiles.length - firstRow, tile - firstRow, RACK_GAP, secondRowTop);

  return (
    <Box
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: secondRowTop + tileSize }}
    >
      {tiles.map((_letter, slot) => (
        <Box
          key={slot}
          outline="hairline"
          style={[styles.spot, styles.tile, styles.slot, slotSpot(slot)]}
        />
      ))}
      {tiles.map((letter, tile) => {
        const slot = placed.indexOf(tile);
        const look: Omit<TileProps, "letter" | "onPress"> =
          slot === -1
            ? { label: letter, spot: rackSpot(tile), state: "plain" }
            : {
                label: games.takeBack(letter, slot + 1),
                spot: slotSpot(slot),
                state: PLACED[stateOf(puzzle)],
              };
        return (
          <Tile
            // A new width puts the tiles in place without a flight.
            key={`${word.id} ${tile} ${width}`}
            letter={letter}
            onPress={() => onPress(tile)}
            {...look}
          />
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  spot: { position: "absolute" },
  // Ten slots share a small phone's width; the full-size key in the action card takes one back too.
  tile: { minWidth: 0, borderWidth: 2, borderRadius: RADIUS.tile },
  slot: { borderStyle: "dashed" },
});
