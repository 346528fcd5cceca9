import { screen } from "expo-router/testing-library";

import { VOCABULARY } from "@/course/vocabulary";
import { dealPuzzles } from "@/rules/games/builder";
import { dealMatch } from "@/rules/games/match";
import { dailyQuiz } from "@/rules/quizzes";
import { seededRandom } from "@/rules/random";
import { withArticle } from "@/rules/words";
import type { Word } from "@/types/content";

import {
  control,
  DAY,
  device,
  doubleTap,
  heading,
  moveAppTo,
  open,
  press,
  restart,
  saved,
  savedPoints,
  tap,
  text,
  TODAY,
  wait,
} from "./app";
import {
  answerQuiz,
  card,
  dealtQuickQuiz,
  dealtVolley,
  grade,
  HIT_MILLISECONDS,
  optionName,
} from "./learner";

describe("review", () => {
  const cards = { arbol: card({ dueAt: 0, repetitions: 2, intervalDays: 6 }), tren: card() };

  test("the oldest card is spoken, and only its visible face can be read", async () => {
    await open("/review", { cards });
    await wait();
    expect(device.speaker.audible).toEqual(["words/nature/arbol"]);
    expect(text("tree")).toBeNull();
    await press("Show answer");
    expect(text("tree")).toBeOnTheScreen();
    expect(text("Tap or swipe to turn the card")).toBeNull();
  });

  test("a card graded Again returns once, and is not rescheduled", async () => {
    await open("/review", { cards });
    await grade("Again");
    await grade("Good");
    const before = await saved();
    expect(text("Second look")).toBeOnTheScreen();
    expect(heading("el árbol")).toBeOnTheScreen();
    await press("Show answer");
    await press("Next");
    expect(text("+4 points")).toBeOnTheScreen();
    expect(await saved()).toEqual(before);
  });

  test("a changed grade starts from the card's earlier state, and pays once", async () => {
    await open("/review", { cards });
    await grade("Again");
    await press("Change last grade (Again)");
    await doubleTap("Good");
    expect((await saved()).cards.arbol).toMatchObject({ intervalDays: 15, lapses: 0, ease: 2.5 });
    expect(await savedPoints()).toBe(2);
    expect(heading("el tren")).toBeOnTheScreen();
  });

  test("a lone card graded Again is spoken on its second look too", async () => {
    await open("/review", { cards: { tren: card() } });
    await grade("Again");
    expect(text("Second look")).toBeOnTheScreen();
    expect(device.speaker.sounds).toHaveLength(2);
  });

  test("a backlog comes in rounds of 20", async () => {
    const backlog = VOCABULARY.words.slice(0, 22).map(({ id }) => [id, card()]);
    await open("/review", { cards: Object.fromEntries(backlog) });
    for (let graded = 0; graded < 20; graded += 1) await grade("Easy");
    expect(text("+40 points")).toBeOnTheScreen();
    expect(heading("Due cards: 2")).toBeOnTheScreen();
    await press("Another round");
    expect(text("1 of 2")).toBeOnTheScreen();
  });

  test("with no cards it leads to the vocabulary, where one can be added", async () => {
    await open("/practice");
    await press("Get your first cards");
    expect(heading("No cards yet")).toBeOnTheScreen();
    await press("Browse the vocabulary");
    await press("All words");
    await press(withArticle(VOCABULARY.words[0]));
    await press("Add to review");
    expect(text("Due now")).toBeOnTheScreen();
    await press("Practice", "tab");
    expect(control("Start review")).toBeOnTheScreen();
  });

  test("a card that falls due while the screen waits can be started", async () => {
    await open("/review", { cards: { arbol: card({ dueAt: TODAY.getTime() + 30_000 }) } });
    await wait(60_000);
    await press("Start review");
    expect(heading("el árbol")).toBeOnTheScreen();
  });

  test("with none due it gives the next time, and offers today's early", async () => {
    const later = (days: number) => card({ dueAt: TODAY.getTime() + days * DAY });
    await open("/review", { cards: { arbol: later(0.25), tren: later(3) } });
    expect(heading("All caught up")).toBeOnTheScreen();
    expect(text("Your next card is due today at 16:00.")).toBeOnTheScreen();
    await press("Review 1 card due later today");
    expect(heading("el árbol")).toBeOnTheScreen();
  });
});

describe("a quiz", () => {
  test("its summary adds the misses to review in one tap", async () => {
    await open("/quiz/quick");
    const questions = dealtQuickQuiz();
    await answerQuiz(questions, 2);
    expect(text("8/10")).toBeOnTheScreen();
    await press("Add to review");
    const missed = questions.slice(0, 2).map(({ word }) => word.id);
    expect(Object.keys((await saved()).cards).sort()).toEqual(missed.sort());
    expect(await savedPoints()).toBe(40);
  });

  test("a double tap neither answers nor advances twice", async () => {
    await open("/quiz/quick");
    await doubleTap(optionName(dealtQuickQuiz()[0]));
    await doubleTap("Next");
    expect(text("2 of 10")).toBeOnTheScreen();
    expect(await savedPoints()).toBe(5);
  });

  test("the Daily Quiz resumes after a restart, and a replay earns nothing", async () => {
    const questions = dailyQuiz(VOCABULARY, TODAY);
    await open("/quiz/daily");
    await answerQuiz(questions.slice(0, 4), 1);

    await restart("/practice");
    await press("4 of 10 answered");
    await answerQuiz(questions.slice(4));
    expect(text("+45 points")).toBeOnTheScreen();

    await press("Try again");
    await answerQuiz(questions);
    expect(text(/a replay earns no points/)).toBeOnTheScreen();
    expect(await savedPoints()).toBe(45);
    await press("Done");
    expect(control("Daily Quiz")).toHaveTextContent(/Done today9\/10$/);
  });
});

describe("the games", () => {
  const dealtPairs = () => dealMatch(VOCABULARY, seededRandom(device.seed)).words;

  async function pair(word: Word, meaning = word) {
    await press(withArticle(word), "checkbox");
    await press(meaning.glossEn, "checkbox");
  }

  async function spell(letters: Iterable<string>) {
    for (const letter of letters) await tap(screen.getAllByLabelText(letter)[0]);
  }

  test("Word Match clears its pairs, and scores mistakes and time", async () => {
    await open("/game/match");
    await press("Start");
    const [first, ...others] = dealtPairs();
    await pair(first, others[0]);
    await pair(first);
    expect(text(first.glossEn)).toBeNull();
    await wait(4500);
    for (const word of others) await pair(word);
    expect(text(String(100 - 5 + 56))).toBeOnTheScreen();
    expect(control(`Play ${withArticle(first)}`)).toBeOnTheScreen();
    expect(await savedPoints()).toBe(15);
  });

  test("toasts wait until a running game is over", async () => {
    await open("/game/match");
    await press("Start");
    for (const word of dealtPairs()) await pair(word);
    await press("Play again");
    expect(text("New badge: First gold")).toBeNull();
    await wait(4000);
    await press("Close");
    expect(text("New badge: First gold")).toBeOnTheScreen();
    await wait(4000);
    expect(text("New badge: First gold")).toBeNull();
  });

  test("Speed Round holds a wrong answer for a second", async () => {
    await open("/game/speed");
    await press("Start");
    const [first, second] = dealtVolley(2);
    await press(optionName(first, false));
    await wait(999);
    expect(control(optionName(first))).toBeDisabled();
    await wait(1);
    await doubleTap(optionName(second));
    expect(text("Score 10")).toBeOnTheScreen();
  });

  test("leaving the app stops the clock and hides the board", async () => {
    await open("/game/speed");
    await press("Start");
    await wait(2000);
    await moveAppTo("background");
    await wait(5000);
    await moveAppTo("active");
    expect(text(optionName(dealtVolley(1)[0]))).toBeNull();
    await press("Resume");
    await wait(1000);
    expect(control("57 seconds left", "timer")).toBeOnTheScreen();
  });

  test("Shootout pays for speed, and ends after three misses or time-outs", async () => {
    await open("/game/shootout");
    await press("Start");
    const [first, second] = dealtVolley(2);
    await wait(1500);
    await press(withArticle(first.word));
    expect(text("Score 13")).toBeOnTheScreen();
    await wait(HIT_MILLISECONDS);

    await doubleTap(withArticle(second.options.find((word) => word !== second.word)));
    expect(control("2 lives left", "img")).toBeOnTheScreen();
    await wait(6000);
    expect(text("Out of time")).toBeOnTheScreen();
    expect(control("1 life left", "img")).toBeOnTheScreen();
    await wait(7000);
    expect(text("Gold medal")).toBeOnTheScreen();
    expect((await saved()).scores.shootout).toMatchObject([{ score: 13 }]);
  });

  test("Word Builder takes letters back, charges for a hint and gives a skip nothing", async () => {
    await open("/game/builder");
    await press("Start");
    const [, ...solved] = dealPuzzles(VOCABULARY, seededRandom(device.seed));
    const [hinted, ...others] = solved;
    await press("Skip");
    await press("Next");

    await spell(hinted.tiles);
    expect(text("Not yet: take a letter back")).toBeOnTheScreen();
    for (const letter of hinted.tiles) await press(`Take back ${letter}, letter 1`);
    await press("Hint −5");
    await spell(hinted.word.headword.slice(1));
    for (const { word } of others) {
      await press("Next");
      await spell(word.headword);
    }
    await doubleTap("Next");
    const letters = solved.flatMap(({ tiles }) => tiles).length;
    expect((await saved()).scores.builder).toMatchObject([{ score: 90 + letters - 5 }]);
  });
});
