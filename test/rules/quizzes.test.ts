import { range, uniq } from "es-toolkit";

import { LESSONS } from "@/course/lessons";
import { VOCABULARY } from "@/course/vocabulary";
import { dateKey } from "@/rules/calendar";
import { wordIdsOf } from "@/rules/lessons";
import type { Question } from "@/rules/questions";
import { answerDaily, lessonQuiz, quickQuiz, smartQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import { newCard } from "@/rules/scheduling";
import { turnsReducer } from "@/rules/turns";

import { anySeed, forAll } from "./forAll";
import { Learner, NOON } from "./Learner";

const idsIn = (questions: Question[]) => uniq(questions.map(({ word }) => word.id)).sort();
const waysAsked = (questions: Question[]) =>
  uniq(questions.map(({ word, type }) => word.id + type));

test("a quick quiz asks 10 different words in mixed ways, the same for the same seed", () => {
  forAll(anySeed, (seed) => {
    const questions = quickQuiz(VOCABULARY, seededRandom(seed));
    expect(questions).toHaveLength(10);
    expect(idsIn(questions)).toHaveLength(10);
    expect(uniq(questions.map(({ type }) => type)).length).toBeGreaterThanOrEqual(3);
    expect(quickQuiz(VOCABULARY, seededRandom(seed))).toEqual(questions);
  });
});

test("each lesson's quiz asks 10 of its own words", () => {
  for (const lesson of LESSONS) {
    const ids = idsIn(lessonQuiz(VOCABULARY, lesson, seededRandom(lesson.order)));
    expect(ids).toHaveLength(10);
    expect(wordIdsOf(lesson)).toEqual(expect.arrayContaining(ids));
  }
});

describe("Smart Review", () => {
  const ids = "arbol tren comer rojo hola casa perro agua dos sin leche pan".split(" ");
  const cardFor = (wordId: string, fields = {}) => ({
    wordId,
    card: { ...newCard(NOON), ...fields },
  });
  const quizFor = (wordIds: string[]) =>
    smartQuiz(
      VOCABULARY,
      wordIds.map((id) => cardFor(id)),
      seededRandom(1)
    );

  test.each(range(4))("with %i cards asks 10 random words", (count) => {
    expect(quizFor(ids.slice(0, count))).toEqual(quickQuiz(VOCABULARY, seededRandom(1)));
  });

  test.each(range(4, 11))("with %i cards asks just those, in 10 different ways", (count) => {
    const questions = quizFor(ids.slice(0, count));
    expect(questions).toHaveLength(10);
    expect(waysAsked(questions)).toHaveLength(10);
    expect(idsIn(questions)).toEqual(ids.slice(0, count).sort());
  });

  test("still reaches 10 when its four words can each be asked in only two ways", () => {
    const questions = quizFor(["hotel", "taxi", "hospital", "animal"]);
    expect(waysAsked(questions)).toHaveLength(10);
    expect(idsIn(questions)).toHaveLength(6);
  });

  test("takes the most lapses first, and then the lowest ease", () => {
    const deck = [
      cardFor(ids[0], { lapses: 0, ease: 1.3 }),
      cardFor(ids[1], { lapses: 1, ease: 2.2 }),
      cardFor(ids[2], { lapses: 1, ease: 1.9 }),
      ...ids.slice(3).map((id) => cardFor(id, { lapses: 2, ease: 2.8 })),
    ];
    forAll(anySeed, (seed) => {
      expect(idsIn(smartQuiz(VOCABULARY, deck, seededRandom(seed)))).toEqual(ids.slice(2).sort());
    });
  });
});

describe("the Daily Quiz", () => {
  const play = (learner: Learner, positions: number[], correct = true) =>
    positions.map((position) => learner.does(answerDaily(dateKey(learner.now), position, correct)));

  test("remembers how far it got, and pays for each question once a date", () => {
    const learner = new Learner();
    expect(play(learner, [0, 1], false)).toEqual([0, 0]);
    expect(learner.progress.dailyQuizzes).toEqual({ "2027-01-15": [false, false] });
    expect(play(learner, range(10))).toEqual([0, 0, 5, 5, 5, 5, 5, 5, 5, 5]);
    expect(uniq(play(learner, range(10)))).toEqual([0]);
  });

  test("pays again tomorrow, but not when a flight brings yesterday back", () => {
    const learner = new Learner();
    for (const _day of range(40)) {
      learner.waits(1);
      expect(play(learner, [0])).toEqual([5]);
    }
    learner.waits(-1);
    expect(play(learner, [0])).toEqual([0]);
    expect(Object.keys(learner.progress.dailyQuizzes).length).toBeLessThan(10);
  });
});

test("a double tap neither answers nor advances twice", () => {
  const answered = turnsReducer({ position: 0, answers: [] }, { type: "answer", answer: 2 });
  expect(turnsReducer(answered, { type: "answer", answer: 3 })).toBe(answered);
  const advanced = turnsReducer(answered, { type: "next" });
  expect(turnsReducer(advanced, { type: "next" })).toEqual({ position: 1, answers: [2] });
});
