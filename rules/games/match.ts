import type { Vocabulary, Word } from "@/types/content";

import { explainsItself, withRivals } from "../options";
import { type Random, shuffle } from "../random";
import type { GameResult } from "./topScores";

export const PAIRS = 6;

export type Side = "words" | "meanings";
export type Pick = { side: Side; word: Word };

export type MatchBoard = Record<Side, Word[]> & {
  matched: Word[];
  picked?: Pick;
  /** The two tiles of the latest mistake, until the next pick. */
  wrong: Pick[];
  /** One entry for each mistake. */
  mistakes: Word[];
};

/** Six words of one type and, where it has enough, one category. */
export function dealMatch(vocabulary: Vocabulary, random: Random): MatchBoard {
  const lead = vocabulary.words[random(vocabulary.words.length)];
  const words = withRivals(vocabulary, lead, PAIRS, random);
  if (explainsItself(lead) || words.length < PAIRS) return dealMatch(vocabulary, random);
  return { words, meanings: shuffle(words, random), matched: [], wrong: [], mistakes: [] };
}

export function pickTile(board: MatchBoard, pick: Pick): MatchBoard {
  const { picked, matched, mistakes } = board;
  if (matched.includes(pick.word)) return board;

  const cleared = { ...board, picked: undefined, wrong: [] };
  if (!picked || picked.side === pick.side) {
    return picked?.word === pick.word ? cleared : { ...cleared, picked: pick };
  }
  if (picked.word === pick.word) return { ...cleared, matched: [...matched, pick.word] };
  const spanish = pick.side === "words" ? pick.word : picked.word;
  return { ...cleared, wrong: [picked, pick], mistakes: [...mistakes, spanish] };
}

export function matchResult({ mistakes }: MatchBoard, milliseconds: number): GameResult {
  const timeBonus = Math.max(0, 60 - Math.floor(milliseconds / 1000));
  return { score: Math.max(0, 100 - 5 * mistakes.length + timeBonus), missed: mistakes };
}
