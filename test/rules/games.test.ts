import { range, uniq } from "es-toolkit";
import { array, nat } from "fast-check";

import { VOCABULARY } from "@/course/vocabulary";
import {
  dealPuzzles,
  type Puzzle,
  puzzleReducer,
  puzzleScore,
  stateOf,
  tileForKey,
} from "@/rules/games/builder";
import { dealMatch, matchResult, type Pick, pickTile } from "@/rules/games/match";
import { livesLeft, shoot } from "@/rules/games/shootout";
import { answerSpeed } from "@/rules/games/speed";
import { finishGame, medalFor, rankOf } from "@/rules/games/topScores";
import { nextInVolley, replyEndsAt, startVolley, type Volley } from "@/rules/games/volley";
import { seededRandom } from "@/rules/random";

import { anySeed, forAll } from "./forAll";
import { Learner } from "./Learner";

const start = startVolley(VOCABULARY, 7);
const right = ({ question }: Volley) => question.answerIndex;
const wrong = ({ question }: Volley) => (question.answerIndex + 1) % 4;

describe("Word Match", () => {
  const board = dealMatch(VOCABULARY, seededRandom(1));
  const word = (index: number): Pick => ({ side: "words", word: board.words[index] });
  const meaning = (index: number): Pick => ({ side: "meanings", word: board.words[index] });
  const after = (...picks: Pick[]) => picks.reduce(pickTile, board);

  test("deals 6 pairs with no two tiles alike, in either language", () => {
    forAll(anySeed, (seed) => {
      const { words, meanings } = dealMatch(VOCABULARY, seededRandom(seed));
      const tiles = words.flatMap((each) => [each.headword, each.glossEn, each.definitionEs]);
      expect(uniq(tiles)).toHaveLength(18);
      expect(new Set(meanings)).toEqual(new Set(words));
    });
  });

  test("a pair clears from either side, and cannot be picked again", () => {
    const played = after(word(0), meaning(0), meaning(1), word(1));
    expect(played).toMatchObject({ matched: board.words.slice(0, 2), mistakes: [] });
    expect(pickTile(played, word(0))).toBe(played);
  });

  test("a wrong pair is a mistake on its Spanish word, but a change of mind is not", () => {
    expect(after(meaning(0), word(1))).toMatchObject({ matched: [], mistakes: [board.words[1]] });
    expect(after(word(0), word(1))).toMatchObject({ picked: word(1), mistakes: [] });
    expect(after(word(0), word(0))).toMatchObject({ picked: undefined, mistakes: [] });
  });

  test.each([
    [0, 20_999, 140],
    [2, 21_000, 129],
    [1, 300_000, 95],
    [30, 40_000, 0],
  ])("%i mistakes in %i ms score %i", (count, milliseconds, score) => {
    const played = after(...range(count).flatMap(() => [word(0), meaning(1)]));
    expect(matchResult(played, milliseconds).score).toBe(score);
  });
});

describe("Speed Round", () => {
  test("a right answer scores 10 once, until exactly 60 s", () => {
    const answered = answerSpeed(start, right(start), 59_998);
    expect(answerSpeed(answered, right(start), 59_999).score).toBe(10);
    expect(answerSpeed(start, right(start), 60_000).score).toBe(0);
  });

  test("a wrong answer costs no points, but a second", () => {
    const second = nextInVolley(VOCABULARY, answerSpeed(start, right(start), 500), 800);
    const missed = answerSpeed(second, wrong(second), 2000);
    expect(missed).toMatchObject({ score: 10, missed: [second.question.word] });
    expect(replyEndsAt(missed)).toBe(3000);
  });

  test("no word returns within 300 questions", () => {
    const { asked } = range(300).reduce((volley) => nextInVolley(VOCABULARY, volley, 0), start);
    expect(uniq(asked)).toHaveLength(300);
  });
});

describe("Translation Shootout", () => {
  test.each([
    [1, 14, 3],
    [2000, 13, 3],
    [4999, 10, 3],
    [5000, 0, 2],
  ])("the right target after %i ms scores %i and leaves %i lives", (delay, score, lives) => {
    const volley = nextInVolley(VOCABULARY, start, 30_000);
    const shot = shoot(volley, right(volley), 30_000 + delay);
    expect([shot.score, livesLeft(shot)]).toEqual([score, lives]);
  });

  test("a miss or a time-out costs one life, however many taps follow it", () => {
    const missed = shoot(shoot(start, wrong(start), 100), wrong(start), 150);
    expect(livesLeft(missed)).toBe(2);
    const timedOut = shoot(nextInVolley(VOCABULARY, missed, 1100), undefined, 6100);
    expect([timedOut.score, livesLeft(timedOut)]).toEqual([0, 1]);
  });
});

describe("Word Builder", () => {
  const word = VOCABULARY.byId.papa_dad;
  const puzzle: Puzzle = { word, tiles: [..."áppa"], placed: [], hints: 0, skipped: false };
  const press = (before: Puzzle, key: string) =>
    puzzleReducer(before, { type: "place", tile: tileForKey(before, key) });
  const typed = (keys: string, from = puzzle) => [...keys].reduce(press, from);
  const hinted = (before: Puzzle) => puzzleReducer(before, { type: "hint" });
  const spelled = ({ tiles, placed }: Puzzle) => placed.map((tile) => tiles[tile]).join("");

  test("deals 10 single words of 3 to 10 letters, accents kept, none already solved", () => {
    forAll(anySeed, (seed) => {
      const puzzles = dealPuzzles(VOCABULARY, seededRandom(seed));
      expect(uniq(puzzles.map((dealt) => dealt.word))).toHaveLength(10);
      for (const { word: dealt, tiles } of puzzles) {
        expect(dealt.headword).toMatch(/^\p{L}{3,10}$/u);
        expect(tiles.join("")).not.toBe(dealt.headword);
        expect([...tiles].sort()).toEqual([...dealt.headword].sort());
      }
    });
  });

  test("a word scores 10 and its letters, and a plain key finds the accented tile", () => {
    const solved = typed("Papa");
    expect([spelled(solved), stateOf(solved), puzzleScore(solved)]).toEqual(["papá", "solved", 14]);
    expect(hinted(solved)).toBe(solved);
    expect(tileForKey(puzzle, "x")).toBeUndefined();
  });

  test("an accent in the wrong slot is wrong, and tiles can be taken back", () => {
    const misplaced = { ...puzzle, placed: [1, 0, 2, 3] };
    expect([stateOf(misplaced), puzzleScore(misplaced)]).toEqual(["wrong", 0]);
    expect(spelled(puzzleReducer(misplaced, { type: "takeBack", tile: 0 }))).toBe("ppa");
  });

  test("a tile is placed only once", () => {
    expect(spelled(puzzleReducer(typed("p"), { type: "place", tile: 1 }))).toBe("p");
  });

  test("a hint clears what is wrong, places the next letter and costs 5, down to 0", () => {
    const helped = hinted(typed("pp"));
    expect(spelled(helped)).toBe("pa");
    expect(puzzleScore(typed("pa", helped))).toBe(9);
    const given = range(4).reduce(hinted, puzzle);
    expect([stateOf(given), puzzleScore(given)]).toEqual(["solved", 0]);
  });

  test("a skip shows the word and scores 0", () => {
    const skipped = puzzleReducer(puzzle, { type: "skip" });
    expect([spelled(skipped), puzzleScore(skipped)]).toEqual(["papá", 0]);
  });
});

describe("the top 10", () => {
  function afterScoring(scores: number[]) {
    const learner = new Learner();
    scores.forEach((score, index) => learner.does(finishGame("speed", score, `${index}`)));
    return learner;
  }

  test("with a lowest of 40, 30 is discarded but paid, and 500 takes gold and drops the 40", () => {
    const learner = afterScoring(range(40, 140, 10));
    const before = learner.progress.scores.speed;
    expect([30, 40, 41, 500].map((score) => rankOf(score, before))).toEqual([
      undefined,
      undefined,
      10,
      1,
    ]);
    expect(learner.does(finishGame("speed", 30, "low"))).toBe(3);
    expect(learner.progress.scores.speed).toEqual(before);
    learner.does(finishGame("speed", 500, "high"));
    const kept = learner.progress.scores.speed.map(({ score }) => score);
    expect(kept).toEqual([500, 130, 120, 110, 100, 90, 80, 70, 60, 50]);
  });

  test("holds the ten best above 0, the older first in a tie", () => {
    forAll(array(nat(12), { maxLength: 30, size: "max" }), (scores) => {
      const best = [...scores.keys()]
        .filter((index) => scores[index] > 0)
        .sort((one, other) => scores[other] - scores[one] || one - other);
      const kept = afterScoring(scores).progress.scores.speed ?? [];
      expect(kept.map(({ id }) => Number(id))).toEqual(best.slice(0, 10));
    });
  });

  test("rank 1 is gold, 2 and 3 silver, and 4 to 10 bronze", () => {
    expect([1, 2, 3, 4, 10].map(medalFor).join(" ")).toBe("gold silver silver bronze bronze");
  });

  test("each game has its own list, and pays a tenth of the score, rounded down", () => {
    const learner = afterScoring([200]);
    expect(learner.does(finishGame("match", 129, "first"))).toBe(12);
    expect(learner.progress.scores).toMatchObject({
      speed: [{ score: 200 }],
      match: [{ score: 129 }],
    });
  });
});
