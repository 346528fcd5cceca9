// What a learner does on more than one screen, and the records that they might already have.
import { screen } from "expo-router/testing-library";

import { PERSON_LABELS, TENSE_NAMES } from "@/constants/conjugation";
import { ENGLISH } from "@/constants/strings/english";
import { CELLS } from "@/course/verbs";
import { VOCABULARY } from "@/course/vocabulary";
import { nextInVolley, startVolley } from "@/rules/games/volley";
import type { Question } from "@/rules/questions";
import { quickQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import { withArticle } from "@/rules/words";
import type { ListeningExercise, Step } from "@/types/content";
import type { ReviewCard } from "@/types/progress";

import { DAY, device, press, TODAY, type, wait } from "./app";

export function card(state: Partial<ReviewCard> = {}): ReviewCard {
  const dueAt = TODAY.getTime() - DAY;
  return { ease: 2.5, intervalDays: 0, repetitions: 0, lapses: 0, dueAt, createdAt: 0, ...state };
}

export function withoutMarks(content: string) {
  return content.replace(/[[\]]/g, "");
}

export async function grade(name: "Again" | "Hard" | "Good" | "Easy") {
  await press("Show answer");
  await press(name);
}

type Choices = { options: unknown[]; answerIndex: number };

export function optionIndex({ options, answerIndex }: Choices, right: boolean) {
  return right ? answerIndex : (answerIndex + 1) % options.length;
}

/** Gets the first `misses` questions wrong. */
export async function submitExercise({ questions }: ListeningExercise, misses = 0) {
  for (const [index, question] of questions.entries()) {
    await press(question.options[optionIndex(question, index >= misses)], "radio");
    await press(index < questions.length - 1 ? "Next" : "Submit");
  }
}

export function optionName(question: Question, right = true) {
  const index = optionIndex(question, right);
  if (question.type === "wordType") return ENGLISH.words.types[question.options[index]];
  const word = question.options[index];
  return { match: word.glossEn, recall: withArticle(word), complete: word.headword }[question.type];
}

export function dealtQuickQuiz() {
  return quickQuiz(VOCABULARY, seededRandom(device.seed));
}

/** Gets the first `misses` questions wrong. */
export async function answerQuiz(questions: Question[], misses = 0) {
  for (const [index, question] of questions.entries()) {
    await press(optionName(question, index >= misses));
    await press("Next");
  }
}

/** The first questions of the Speed Round or Shootout that has just started. */
export function dealtVolley(length: number) {
  let volley = startVolley(VOCABULARY, device.seed);
  return Array.from({ length }, () => {
    const { question } = volley;
    volley = nextInVolley(VOCABULARY, volley, 0);
    return question;
  });
}

export const HIT_MILLISECONDS = 300;

export async function scoreInSpeedRound(hits: number) {
  for (const question of dealtVolley(hits)) {
    await press(optionName(question));
    await wait(HIT_MILLISECONDS);
  }
}

/** The place in the tables that the typing prompt names. */
export function askedCell() {
  const shown = screen.getAllByText(/./).map(({ props }) => props.children);
  return CELLS.find(({ verb, person, tense }) =>
    [verb.infinitive, PERSON_LABELS[person], TENSE_NAMES[tense]].every((part) =>
      shown.includes(part)
    )
  );
}

export async function checkForm(form: string) {
  await type("Your answer", form);
  await press("Check");
}

/** Types the next forms correctly, and returns them. */
export async function conjugate(count: number) {
  const cells = [];
  while (cells.length < count) {
    cells.push(askedCell());
    await checkForm(cells.at(-1).form);
    await press("Next");
  }
  return cells;
}

export async function studyWords({ refIds }: Step) {
  for (let left = refIds.length; left > 1; left -= 1) await press("Next");
  await press("Continue");
}
