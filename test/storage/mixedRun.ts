import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { GUIDES } from "@/course/guides";
import { deckOf, LESSONS, WORD_IDS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { CELLS } from "@/course/verbs";
import type { ProgressStore } from "@/device/ProgressStore";
import { dateKey } from "@/rules/calendar";
import { addCards, gradeCard } from "@/rules/deck";
import { finishDialogue } from "@/rules/dialogues";
import { finishGame, GAMES } from "@/rules/games/topScores";
import { answerCheck, readGuide } from "@/rules/grammar";
import { finishStep, pendingLesson, stepsDoneOf } from "@/rules/lessons";
import { newAttempt, submitAttempt, withHeard } from "@/rules/listening";
import { typeForm } from "@/rules/mastery";
import { answerDaily } from "@/rules/quizzes";
import type { Random } from "@/rules/random";
import { GRADES } from "@/rules/scheduling";

import { record, RIGHT_ANSWER } from "./stores";

const HOUR = 3_600_000;

/** Lets a few hours pass, then does one of the things that the app can save. */
export function doAnything(store: ProgressStore, random: Random) {
  jest.setSystemTime(Date.now() + random(12) * HOUR);
  const pick = <Item>(items: readonly Item[]) => items[random(items.length)];
  const { cards, lessons, dailyQuizzes } = store.getSnapshot().progress;
  const deck = deckOf(cards);
  const lesson = pendingLesson(LESSONS, lessons) ?? LESSONS[0];
  const exercise = pick(EXERCISES.slice(0, 3));
  const answers = Object.fromEntries(exercise.questions.map(({ id }) => [id, random(3)]));
  const attempt = { ...withHeard(newAttempt(7), 12.5, 1), answers, readTranscript: !random(3) };
  const today = dateKey(Date.now());
  const correct = random(4) > 0;

  pick([
    () => record(store, RIGHT_ANSWER),
    () => record(store, answerDaily(today, dailyQuizzes[today]?.length ?? 0, correct)),
    () => record(store, finishStep(lesson, stepsDoneOf(lesson, lessons) % lesson.steps.length)),
    () => record(store, typeForm(pick(CELLS), correct, false)),
    () => record(store, submitAttempt(exercise, attempt)),
    () => record(store, answerCheck(pick(TOPICS), [true, false, true, true, correct])),
    () => record(store, readGuide(pick(GUIDES).id)),
    () => record(store, finishDialogue(pick(DIALOGUES).id, correct)),
    () => record(store, finishGame(pick(GAMES), random(300), `score_${Date.now()}`)),
    () => deck.length > 0 && record(store, gradeCard(pick(deck), pick(GRADES))),
    () => deck.length > 0 && store.update(() => ({ cards: { [deck[0].wordId]: null } })),
    () => store.update(addCards([pick(WORD_IDS), pick(WORD_IDS)])),
    () => store.update(() => ({ attempts: { [exercise.id]: attempt } })),
    () => store.update(() => ({ settings: { theme: correct ? "dark" : "light" } })),
  ])();
}
