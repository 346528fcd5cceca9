import { addDays } from "date-fns/addDays";
import { range } from "es-toolkit";
import { constantFrom, integer, nat, record, tuple } from "fast-check";

import { deckOf } from "@/course/lessons";
import { addCards, dueBy, gradeCard, nextDueAt, regradeCard } from "@/rules/deck";
import {
  canChangeLast,
  reviewQueue,
  reviewReducer,
  type ReviewRound,
  startReview,
} from "@/rules/reviewRound";
import { type Grade, GRADES, isMastered, newCard, schedule } from "@/rules/scheduling";

import { forAll } from "./forAll";
import { Learner, NOON } from "./Learner";

function cardAfter(...grades: Grade[]) {
  return grades.reduce((card, grade) => schedule(card, grade, NOON), newCard(NOON));
}

describe("the scheduler", () => {
  const anyCard = record({
    ease: integer({ min: 130, max: 350 }).map((hundredths) => hundredths / 100),
    intervalDays: integer({ min: 6, max: 2000 }),
    repetitions: integer({ min: 2, max: 20 }),
    lapses: nat(20),
  }).map((fields) => ({ ...newCard(NOON), ...fields }));
  const anyPass = constantFrom<Grade>("hard", "good", "easy");

  test("Good gives 1, 6, 15 and 38 days", () => {
    const runs = range(1, 5).map((count) => cardAfter(...Array(count).fill("good")));
    expect(runs.map(({ intervalDays }) => intervalDays)).toEqual([1, 6, 15, 38]);
  });

  test("Again on a 6-day card gives 1 day, 1 lapse and ease 1.96, and the steps start again", () => {
    const lapsed = { intervalDays: 1, repetitions: 0, lapses: 1, ease: 1.96 };
    expect(cardAfter("good", "good", "again")).toMatchObject(lapsed);
    expect(cardAfter("good", "good", "again", "easy").intervalDays).toBe(1);
    expect(cardAfter("good", "good", "again", "easy", "hard").intervalDays).toBe(6);
  });

  test("each grade moves ease by its own step, never below 1.3, and sets the due time", () => {
    const steps = { again: -0.54, hard: -0.14, good: 0, easy: 0.1 };
    forAll(tuple(anyCard, constantFrom(...GRADES)), ([card, grade]) => {
      const { ease, dueAt, intervalDays } = schedule(card, grade, NOON);
      expect(ease).toBeCloseTo(Math.max(1.3, card.ease + steps[grade]), 9);
      expect(dueAt).toBe(addDays(NOON, intervalDays).getTime());
    });
  });

  test("a pass multiplies the interval by the ease from before it, and adds a repetition", () => {
    forAll(tuple(anyCard, anyPass), ([card, grade]) => {
      const next = schedule(card, grade, NOON);
      expect(Math.abs(next.intervalDays - card.intervalDays * card.ease)).toBeLessThan(0.501);
      expect(Number.isInteger(next.intervalDays)).toBe(true);
      expect(next).toMatchObject({ repetitions: card.repetitions + 1, lapses: card.lapses });
    });
  });

  test("a lapse always brings a card back tomorrow", () => {
    forAll(anyCard, (card) => {
      const lapsed = { intervalDays: 1, repetitions: 0, lapses: card.lapses + 1 };
      expect(schedule(card, "again", NOON)).toMatchObject(lapsed);
    });
  });

  test("half a day rounds up: 25 days at ease 2.26 are 56.5", () => {
    const card = { ...newCard(NOON), repetitions: 4, intervalDays: 25, ease: 2.26 };
    expect(schedule(card, "good", NOON).intervalDays).toBe(57);
  });

  test("a card is mastered from 21 days", () => {
    expect(isMastered({ ...newCard(NOON), intervalDays: 20 })).toBe(false);
    expect(isMastered({ ...newCard(NOON), intervalDays: 21 })).toBe(true);
  });
});

describe("the deck", () => {
  const arbol = { wordId: "arbol", card: { ...cardAfter("good", "good"), dueAt: NOON.getTime() } };

  test("a card is due from its very moment, and leaves the list once graded", () => {
    const learner = new Learner({ cards: { arbol: arbol.card } });
    expect(dueBy([arbol], new Date(NOON.getTime() - 1))).toEqual([]);
    expect(dueBy([arbol], NOON)).toEqual([arbol]);
    learner.does(gradeCard(arbol, "good"));
    const deck = deckOf(learner.progress.cards);
    expect(dueBy(deck, NOON)).toEqual([]);
    expect(nextDueAt(deck)).toBe(addDays(NOON, 15).getTime());
  });

  test.each(GRADES)("%s earns 2 points", (grade) => {
    expect(new Learner().does(gradeCard(arbol, grade))).toBe(2);
  });

  test("a changed grade reschedules from the earlier state and is not paid again", () => {
    const learner = new Learner();
    learner.does(gradeCard(arbol, "again"));
    expect(learner.does(regradeCard(arbol, "good"))).toBe(0);
    expect(learner.progress.cards.arbol).toMatchObject({ intervalDays: 15, lapses: 0, ease: 2.5 });
  });

  test("a new card is due at once, and a word that has one keeps it", () => {
    const { progress } = new Learner({ cards: { arbol: arbol.card } });
    expect(addCards(["arbol", "tren"])(progress, NOON).cards).toEqual({
      tren: expect.objectContaining({ ease: 2.5, repetitions: 0, dueAt: NOON.getTime() }),
    });
  });

  test("a card whose word has left the course is not shown", () => {
    expect(deckOf({ retired: arbol.card, arbol: arbol.card })).toEqual([arbol]);
  });
});

describe("a review round", () => {
  const dueCards = (count: number) =>
    range(count).map((dueAt) => ({ wordId: `${dueAt}`, card: { ...newCard(NOON), dueAt } }));
  const flip = (round: ReviewRound) => reviewReducer(round, { type: "flip" });
  const graded = (round: ReviewRound, grade: Grade) =>
    reviewReducer(flip(round), { type: "grade", grade });
  const idsOf = (round: ReviewRound) => reviewQueue(round).map(({ wordId }) => wordId);

  test("takes the 20 that have waited longest, oldest first", () => {
    expect(startReview(dueCards(45).reverse()).cards).toEqual(dueCards(20));
  });

  test("a card cannot be graded or passed before it is turned", () => {
    const round = startReview(dueCards(2));
    expect(reviewReducer(round, { type: "grade", grade: "good" })).toBe(round);
    expect(reviewReducer(round, { type: "pass" })).toBe(round);
  });

  test("a card graded Again comes back once, at the end", () => {
    const grades: Grade[] = ["again", "hard", "again"];
    const round = grades.reduce(graded, startReview(dueCards(3)));
    const afterSecondLook = reviewReducer(flip(round), { type: "pass" });
    expect(idsOf(afterSecondLook)).toEqual(["0", "1", "2", "0", "2"]);
    expect(afterSecondLook).toMatchObject({ grades, position: 4, flipped: false });
    expect(canChangeLast(afterSecondLook)).toBe(false);
  });

  test("only the last grade can be changed, and a withdrawn Again does not come back", () => {
    const start = startReview(dueCards(3));
    expect(canChangeLast(start)).toBe(false);
    const changing = reviewReducer(graded(graded(start, "good"), "again"), { type: "changeLast" });
    expect(changing).toMatchObject({ position: 1, flipped: true });
    expect(reviewReducer(changing, { type: "changeLast" })).toBe(changing);
    const changed = reviewReducer(changing, { type: "grade", grade: "easy" });
    expect(changed).toMatchObject({ position: 2, grades: ["good", "easy"] });
    expect(idsOf(changed)).toEqual(["0", "1", "2"]);
  });
});
