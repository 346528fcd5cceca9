import { screen } from "expo-router/testing-library";

import { LESSONS } from "@/course/lessons";
import { EXERCISES } from "@/course/listening";
import { VOCABULARY } from "@/course/vocabulary";
import { sampleLearner } from "@/dev/sampleLearners";
import { NEW_PROGRESS } from "@/rules/changes";
import { withArticle, wordOfTheDay } from "@/rules/words";

import {
  announcements,
  control,
  DAY,
  device,
  heading,
  open,
  press,
  restart,
  saved,
  savedPoints,
  text,
  TODAY,
  type,
  wait,
} from "./app";
import {
  card,
  checkForm,
  dealtQuickQuiz,
  grade,
  HIT_MILLISECONDS,
  optionName,
  scoreInSpeedRound,
  studyWords,
  submitExercise,
} from "./learner";

test("check 1: a fresh install starts at zero, with a Word of the Day and Lesson 1", async () => {
  await open("/");
  expect(text("Level 1")).toBeOnTheScreen();
  expect(text("0 / 100 points")).toBeOnTheScreen();
  expect(control("Streak: 0 days", "img")).toBeOnTheScreen();

  const daysSince2024 = 1102;
  const word = wordOfTheDay(VOCABULARY, daysSince2024);
  expect(heading(withArticle(word))).toBeOnTheScreen();
  expect(text(word.definitionEs)).toBeOnTheScreen();

  await press("Continue");
  expect(text("Lesson 1 · Step 1 of 5")).toBeOnTheScreen();
});

test("check 2: a search for arbol lists árbol, and plays it", async () => {
  await open("/");
  await press("Learn", "tab");
  await press("Vocabulary");
  await type("Search all words", "arbol");
  expect(control("el árbol")).toBeOnTheScreen();
  await press("Play árbol");
  expect(device.speaker.audible).toEqual(["words/nature/arbol"]);
});

test("check 3: a third Good gives 15 days, and the card is no longer due", async () => {
  await open("/", { cards: { arbol: card({ repetitions: 2, intervalDays: 6 }) } });
  await press("Due cards: 1");
  await press("Show answer");
  expect(text("Back in 15 days, or tomorrow with Again")).toBeOnTheScreen();
  await press("Good");
  expect((await saved()).cards.arbol).toMatchObject({
    intervalDays: 15,
    dueAt: Date.now() + 15 * DAY,
  });
  expect(heading("All caught up")).toBeOnTheScreen();
  await press("Done");
  expect(control("Due cards: 0")).toBeOnTheScreen();
});

test("check 4: Again gives 1 day, a lapse and an ease of 1.96", async () => {
  await open("/review", { cards: { arbol: card({ repetitions: 2, intervalDays: 6 }) } });
  await grade("Again");
  expect((await saved()).cards.arbol).toMatchObject({ intervalDays: 1, lapses: 1, ease: 1.96 });
});

test("check 5: a right answer at 95 points reaches level 2, with a toast", async () => {
  await open("/quiz/quick", { stats: { totalPoints: 95 } });
  await press(optionName(dealtQuickQuiz()[0]));
  expect(text("Level up! You are now level 2")).toBeOnTheScreen();
  expect(announcements()).toContain("Level up! You are now level 2");
  await press("Close");
  await press("Home", "tab");
  expect(text("Level 2")).toBeOnTheScreen();
  expect(text("100 / 300 points")).toBeOnTheScreen();
});

test("check 6: a review extends yesterday's streak, and two days later restarts it", async () => {
  await open("/", {
    stats: { currentStreak: 3, bestStreak: 3, lastActiveDate: "2027-01-06" },
    cards: { arbol: card() },
  });
  const review = async () => {
    await press("Due cards: 1");
    await grade("Good");
    await press("Done");
  };
  await review();
  expect(control("Streak: 4 days", "img")).toBeOnTheScreen();

  jest.setSystemTime(TODAY.getTime() + 2 * DAY);
  await restart("/");
  expect(control("Streak: 0 days", "img")).toBeOnTheScreen();
  await review();
  expect(control("Streak: 1 day", "img")).toBeOnTheScreen();
  expect((await saved()).stats.bestStreak).toBe(4);
});

test("check 7: Speed Round ends at exactly 60 s, with its score and rank", async () => {
  await open("/game/speed");
  await press("Start");
  await scoreInSpeedRound(2);
  await wait(59_999 - 2 * HIT_MILLISECONDS);
  expect(control("1 second left", "timer")).toBeOnTheScreen();
  await wait(1);
  expect(screen.queryByRole("timer")).toBeNull();
  expect(text("20")).toBeOnTheScreen();
  expect(text("Rank 1 in your top 10")).toBeOnTheScreen();
});

test("check 8: 30 stays out of a full top 10, and 500 takes gold and drops the 40", async () => {
  const topTen = [130, 120, 110, 100, 90, 80, 70, 60, 50, 40];
  const kept = async () => (await saved()).scores.speed.map(({ score }) => score);
  await open("/game/speed", {
    scores: { speed: topTen.map((score) => ({ id: `score_${score}`, score, at: 0 })) },
  });

  await press("Start");
  await scoreInSpeedRound(3);
  await wait(60_000 - 3 * HIT_MILLISECONDS);
  expect(text("No medal this time")).toBeOnTheScreen();
  expect(await kept()).toEqual(topTen);
  expect(await savedPoints()).toBe(3);

  await press("Play again");
  await scoreInSpeedRound(50);
  await wait(60_000 - 50 * HIT_MILLISECONDS);
  expect(text("Gold medal")).toBeOnTheScreen();
  expect(await kept()).toEqual([500, ...topTen.slice(0, 9)]);
});

test("check 9: 0.5× slows the clip without a restart, and the transcript waits for Submit", async () => {
  const [exercise] = EXERCISES;
  await open(`/listen/${exercise.id}`);
  await press("Play");
  await wait(3000);
  await press("0.5×", "radio");
  await wait(2000);
  expect(device.speaker.sounds.map(({ calls }) => calls)).toEqual([["rate 1", "play", "rate 0.5"]]);
  expect(screen.getByLabelText("Position in the recording")).toHaveAccessibilityValue({ now: 4 });

  const anywhere = { exact: false, includeHiddenElements: true };
  for (const { es } of exercise.transcript) expect(screen.queryByText(es, anywhere)).toBeNull();
  await submitExercise(exercise);
  for (const { es } of exercise.transcript) expect(text(es)).toBeOnTheScreen();
});

test("check 10: hable for hablé is almost, with the accent highlighted", async () => {
  await open("/typing?verb=hablar&tense=preterito&person=yo");
  await checkForm("hable");
  expect(text("Almost: the accent is missing")).toBeOnTheScreen();
  expect(text("hablé")).toContainElement(screen.getByTestId("letter-at-fault"));
  expect(screen.getByTestId("letter-at-fault")).toHaveTextContent("é");
  expect(await savedPoints()).toBe(0);
});

test("check 11: Lesson 2, left after step 3, resumes at step 4", async () => {
  const lesson = LESSONS[1];
  await open(`/lesson/${lesson.id}`);
  await studyWords(lesson.steps[0]);
  await press("Continue");
  await studyWords(lesson.steps[2]);

  await restart("/");
  expect(text("Lesson 2 · 60%")).toBeOnTheScreen();
  await press("Continue");
  expect(text("Lesson 2 · Step 4 of 5")).toBeOnTheScreen();
});

test("check 12: a confirmed reset puts everything at zero and keeps the content", async () => {
  await open("/settings", sampleLearner("weeks", TODAY));
  await press("Reset all progress");
  await press("Cancel");
  expect(await savedPoints()).toBeGreaterThan(0);

  await press("Reset all progress");
  await press("Delete everything");
  expect(text("Everything is back at zero")).toBeOnTheScreen();
  expect(await saved()).toEqual(NEW_PROGRESS);

  await press("Home", "tab");
  expect(text("0 / 100 points")).toBeOnTheScreen();
  expect(text("Lesson 1 · 0%")).toBeOnTheScreen();
  await press("Progress", "tab");
  expect(control("best streak: 0", "group")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /: earned$/ })).toBeNull();
  await press("Learn", "tab");
  await press("Vocabulary");
  expect(control("All words")).toHaveTextContent(/1,963 words$/);
});
