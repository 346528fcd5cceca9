import type { Lesson, Vocabulary, Word } from "@/types/content";
import type { DateKey } from "@/types/progress";

import type { Activity } from "./activity";
import { dayNumber } from "./calendar";
import { deletions } from "./changes";
import type { DeckCard } from "./deck";
import { wordIdsOf } from "./lessons";
import { POINTS } from "./points";
import { makeQuestion, type Question, type QuestionType, questionTypesFor } from "./questions";
import { deal, type Random, seededRandom, shuffle } from "./random";

export const QUIZ_MODES = ["quick", "daily", "smart"] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const QUIZ_LENGTH = 10;
export const FEWEST_SMART_CARDS = 4;
const DAILY_QUIZZES_KEPT = 7;

const TYPE_MIX: QuestionType[] = ["match", "complete", "recall", "complete", "wordType"];

/** Asks the first ten words. Fewer are asked in more than one way, and random ones fill any gap. */
function quizOn(vocabulary: Vocabulary, words: Word[], random: Random): Question[] {
  const questions: Question[] = [];
  const ask = (candidates: Iterable<Word>): void => {
    for (const word of candidates) {
      if (questions.length === QUIZ_LENGTH) return;
      const unused = questionTypesFor(word).filter(
        (type) => !questions.some((asked) => asked.word === word && asked.type === type)
      );
      if (unused.length === 0) continue;
      const wanted = TYPE_MIX[questions.length % TYPE_MIX.length];
      const type = unused.includes(wanted) ? wanted : unused[random(unused.length)];
      questions.push(makeQuestion(vocabulary, word, type, random));
    }
  };
  ask(TYPE_MIX.flatMap(() => words));
  ask(deal(vocabulary.words, random));
  return questions;
}

export function quickQuiz(vocabulary: Vocabulary, random: Random): Question[] {
  return quizOn(vocabulary, [], random);
}

export function lessonQuiz(vocabulary: Vocabulary, lesson: Lesson, random: Random): Question[] {
  const words = wordIdsOf(lesson).map((id) => vocabulary.byId[id]);
  return quizOn(vocabulary, shuffle(words, random), random);
}

export function dailyQuiz(vocabulary: Vocabulary, now: Date): Question[] {
  return quickQuiz(vocabulary, seededRandom(dayNumber(now)));
}

export function smartQuiz(vocabulary: Vocabulary, deck: DeckCard[], random: Random): Question[] {
  if (deck.length < FEWEST_SMART_CARDS) return quickQuiz(vocabulary, random);
  const hardestFirst = shuffle(deck, random).sort(
    ({ card: one }, { card: other }) => other.lapses - one.lapses || one.ease - other.ease
  );
  const words = hardestFirst.slice(0, QUIZ_LENGTH).map(({ wordId }) => vocabulary.byId[wordId]);
  return quizOn(vocabulary, shuffle(words, random), random);
}

export function answerQuestion(
  kind: "quiz" | "grammar",
  refId: string,
  correct: boolean
): Activity {
  return () => ({
    kind,
    refId,
    points: correct ? POINTS.answer : 0,
    correct: Number(correct),
    total: 1,
  });
}

/** Each question of a date counts once. A replay keeps the streak alive and earns nothing. */
export function answerDaily(date: DateKey, position: number, correct: boolean): Activity {
  return (progress, now) => {
    const results = progress.dailyQuizzes[date] ?? [];
    if (position !== results.length) return { kind: "quiz", refId: "daily", points: 0 };
    const oldDates = Object.keys(progress.dailyQuizzes).sort().slice(0, -DAILY_QUIZZES_KEPT);
    return {
      ...answerQuestion("quiz", "daily", correct)(progress, now),
      changes: { dailyQuizzes: { ...deletions(oldDates), [date]: [...results, correct] } },
    };
  };
}

export function scoreOf(results: boolean[]): number {
  return results.filter(Boolean).length;
}
