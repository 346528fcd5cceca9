import type { Vocabulary, Word } from "@/types/content";

import { explainsItself } from "../options";
import { deal, type Random, shuffle } from "../random";
import { fold } from "../text";

const BUILDER_WORDS = 10;
export const HINT_COST = 5;

export type Puzzle = {
  word: Word;
  tiles: string[];
  /** Indexes into `tiles`, in slot order. */
  placed: number[];
  hints: number;
  skipped: boolean;
};

export type PuzzleAction = { type: "place" | "takeBack"; tile: number } | { type: "hint" | "skip" };

function scramble(headword: string, random: Random): string[] {
  const tiles = shuffle([...headword], random);
  return tiles.join("") === headword ? scramble(headword, random) : tiles;
}

export function dealPuzzles({ words }: Vocabulary, random: Random): Puzzle[] {
  const puzzles: Puzzle[] = [];
  for (const word of deal(words, random)) {
    if (!/^[a-záéíóúüñ]{3,10}$/.test(word.headword) || explainsItself(word)) continue;
    const tiles = scramble(word.headword, random);
    puzzles.push({ word, tiles, placed: [], hints: 0, skipped: false });
    if (puzzles.length === BUILDER_WORDS) break;
  }
  return puzzles;
}

export type PuzzleState = "building" | "wrong" | "solved" | "skipped";

export function stateOf({ word, tiles, placed, skipped }: Puzzle): PuzzleState {
  if (skipped) return "skipped";
  if (placed.length < tiles.length) return "building";
  return placed.map((tile) => tiles[tile]).join("") === word.headword ? "solved" : "wrong";
}

export function isOver(puzzle: Puzzle): boolean {
  return puzzle.skipped || stateOf(puzzle) === "solved";
}

export function puzzleScore(puzzle: Puzzle): number {
  if (stateOf(puzzle) !== "solved") return 0;
  return Math.max(0, 10 + puzzle.tiles.length - HINT_COST * puzzle.hints);
}

/** The free tile that a key stands for. A plain vowel takes the accented tile where the word has it. */
export function tileForKey({ word, tiles, placed }: Puzzle, key: string): number | undefined {
  const free = [...tiles.keys()].filter(
    (tile) => !placed.includes(tile) && fold(tiles[tile]) === fold(key)
  );
  return free.find((tile) => tiles[tile] === word.headword[placed.length]) ?? free.at(0);
}

/** The tiles that spell the first `length` letters of the word. */
function opening({ word, tiles }: Puzzle, length: number): number[] {
  const placed: number[] = [];
  for (const letter of word.headword.slice(0, length)) {
    placed.push(tiles.findIndex((tile, index) => tile === letter && !placed.includes(index)));
  }
  return placed;
}

export function puzzleReducer(puzzle: Puzzle, action: PuzzleAction): Puzzle {
  const { word, tiles, placed, hints } = puzzle;
  if (isOver(puzzle)) return puzzle;
  switch (action.type) {
    case "place":
      return placed.includes(action.tile)
        ? puzzle
        : { ...puzzle, placed: [...placed, action.tile] };
    case "takeBack":
      return { ...puzzle, placed: placed.filter((tile) => tile !== action.tile) };
    case "hint": {
      // Keeps what is right so far, clears the rest and adds the next letter.
      const firstWrong = placed.findIndex((tile, slot) => tiles[tile] !== word.headword[slot]);
      const right = firstWrong === -1 ? placed.length : firstWrong;
      return { ...puzzle, placed: opening(puzzle, right + 1), hints: hints + 1 };
    }
    case "skip":
      return { ...puzzle, placed: opening(puzzle, tiles.length), skipped: true };
  }
}
