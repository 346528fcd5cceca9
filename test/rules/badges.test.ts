import { range } from "es-toolkit";

import { BADGES } from "@/course/badges";
import { DIALOGUES } from "@/course/dialogues";
import { TOPICS } from "@/course/grammar";
import { LESSONS, WORD_IDS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { CELLS } from "@/course/verbs";
import { gradeCard } from "@/rules/deck";
import { finishDialogue } from "@/rules/dialogues";
import { finishGame, GAMES } from "@/rules/games/topScores";
import { answerCheck } from "@/rules/grammar";
import { finishStep } from "@/rules/lessons";
import { submitAttempt } from "@/rules/listening";
import { typeForm } from "@/rules/mastery";
import { answerQuestion } from "@/rules/quizzes";
import { newCard } from "@/rules/scheduling";
import type { BadgeRule } from "@/types/content";

import { attemptAt } from "./attempts";
import { Learner, NOON } from "./Learner";

const accented = CELLS.filter(({ form }) => /[áéíóú]/.test(form));

function listen(learner: Learner, index: number, score?: number) {
  learner.does(submitAttempt(EXERCISES[index], attemptAt(EXERCISES[index], score)));
}

function review(learner: Learner, wordId: string) {
  const card = learner.progress.cards[wordId] ?? newCard(learner.now);
  learner.does(gradeCard({ wordId, card }, "good"));
}

/** For each rule, what a learner does to bring its figure up to `index` + 1. */
const EFFORTS: Record<BadgeRule, (learner: Learner, index: number) => void> = {
  lessonsDone(learner, index) {
    for (const step of LESSONS[index].steps.keys()) learner.does(finishStep(LESSONS[index], step));
  },
  bestStreak(learner) {
    learner.waits(1);
    learner.does(answerQuestion("quiz", "arbol", false));
  },
  level(learner, index) {
    while (learner.progress.stats.totalPoints < 50 * (index + 1) * index) listen(learner, 20);
  },
  cardsReviewed: (learner, index) => review(learner, WORD_IDS[index]),
  wordsMastered: (learner, index) => range(4).forEach(() => review(learner, WORD_IDS[index])),
  listeningDone: (learner, index) => listen(learner, index, 1),
  listeningPerfect(learner, index) {
    listen(learner, index, 1);
    listen(learner, index);
  },
  listeningExams: (learner, index) => listen(learner, index),
  formsTyped: (learner) => learner.does(typeForm(CELLS[0], true, false)),
  accentsTyped: (learner, index) => learner.does(typeForm(accented[index], true, false)),
  formsMastered(learner, index) {
    range(3).forEach(() => learner.does(typeForm(CELLS[index], true, false)));
  },
  quizAnswers: (learner, index) => learner.does(answerQuestion("quiz", WORD_IDS[index], true)),
  grammarPerfect(learner, index) {
    for (const count of range(1, 6)) {
      learner.does(answerCheck(TOPICS[index], Array(count).fill(true)));
    }
  },
  rolePlays: (learner, index) => learner.does(finishDialogue(DIALOGUES[index].id, true)),
  gamesWithGold: (learner, index) => learner.does(finishGame(GAMES[index], 10, `${index}`)),
};

test.each(BADGES)("$id is earned at $target, and not before", ({ id, rule, target }) => {
  const learner = new Learner();
  for (const index of range(target - 1)) EFFORTS[rule](learner, index);
  expect(learner.progress.badges[id]).toBeUndefined();
  EFFORTS[rule](learner, target - 1);
  expect(learner.progress.badges[id]).toEqual({ unlockedAt: learner.now.getTime() });
});

test("trying without succeeding earns no badge", () => {
  const learner = new Learner();
  for (const cell of CELLS) learner.does(typeForm(cell, false, false));
  for (const id of WORD_IDS.slice(0, 100)) learner.does(answerQuestion("quiz", id, false));
  for (const game of GAMES) learner.does(finishGame(game, 0, game));
  for (const { id } of DIALOGUES) learner.does(finishDialogue(id, false));
  for (const exercise of EXERCISES) {
    learner.does(submitAttempt(exercise, { ...attemptAt(exercise), readTranscript: true }));
  }
  learner.does(finishStep(LESSONS[0], 0));
  expect(learner.progress.badges).toEqual({});
});

test("a badge is unlocked once, and keeps its date", () => {
  const learner = new Learner();
  learner.does(finishGame("match", 100, "first"));
  learner.waits(1);
  learner.does(finishGame("match", 120, "second"));
  expect(learner.progress.badges).toEqual({ first_gold: { unlockedAt: NOON.getTime() } });
});
