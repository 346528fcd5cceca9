import type { Page } from "@playwright/test";

import { sampleLearner } from "@/dev/sampleLearners";
import { dateKey } from "@/rules/calendar";
import { NEW_PROGRESS } from "@/rules/changes";

import {
  DAY,
  dueCard,
  expectSaved,
  freezeTime,
  open,
  pass,
  reload,
  saved,
  TODAY,
} from "./support/app";
import { clipsHeard, player, position } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { hit, startGame } from "./support/games";
import { expectStep, studyWords } from "./support/lessons";
import { CLIP, EXERCISE_ADDRESS, play, submitAnswers, transcript } from "./support/listening";
import { expectOfflineCopy, test as offlineTest } from "./support/ownHost";
import { rightOption } from "./support/questions";
import { button, image, radio, row, tab, text } from "./support/screen";
import { field, HABLE_ADDRESS } from "./support/typing";

const GRADED_GOOD_TWICE = dueCard({ repetitions: 2, intervalDays: 6 });

async function gradeFromHome(page: Page, grade: string) {
  await button(page, /^Due cards/).click();
  await button(page, "Show answer").click();
  await row(page, grade).click();
  await button(page, "Close").click();
}

async function expectNewLearnersHome(page: Page) {
  await expect(text(page, "Level 1")).toBeVisible();
  await expect(text(page, "0 / 100 points")).toBeVisible();
  await expect(image(page, "Streak: 0 days")).toBeVisible();
  await expect(text(page, "Lesson 1 · 0%")).toBeVisible();
  await expect(row(page, "Due cards: 0")).toBeVisible();
}

offlineTest(
  "check 1: a fresh install opens with the network off",
  async ({ page, context, host }) => {
    await page.goto("/");
    await expectOfflineCopy(page);
    await page.close();
    host.stop();
    await context.setOffline(true);

    const offline = await context.newPage();
    await offline.goto("/");
    await expectNewLearnersHome(offline);
    await expect(text(offline, "Word of the Day")).toBeVisible();
    await button(offline, /^Play /).click();
    await expect.poll(() => clipsHeard(offline)).toEqual([expect.stringMatching(/^words\//)]);
    await button(offline, "Continue").click();
    await expectStep(offline, 1, 1);
  }
);

test("check 2: arbol finds árbol, which plays", async ({ page }) => {
  await open(page, "/learn/vocabulary");
  await page.getByRole("searchbox", { name: "Search all words" }).pressSequentially("arbol");
  await expect(row(page, "el árbol")).toBeVisible();
  await button(page, "Play árbol").click();
  await expect.poll(() => clipsHeard(page)).toEqual(["words/nature/arbol"]);
});

test("check 3: a third Good gives 15 days and leaves the due list", async ({ page }) => {
  await open(page, "/", { cards: { arbol: GRADED_GOOD_TWICE } });
  await expect(row(page, "Due cards: 1")).toBeVisible();
  await gradeFromHome(page, "Good");
  await expectSaved(page, { cards: { arbol: { intervalDays: 15, ease: 2.5 } } });
  await expect(row(page, "Due cards: 0")).toContainText("All caught up");
});

test("check 4: Again gives one day, a lapse and an ease of 1.96", async ({ page }) => {
  await open(page, "/", { cards: { arbol: GRADED_GOOD_TWICE } });
  await gradeFromHome(page, "Again");
  await expectSaved(page, { cards: { arbol: { intervalDays: 1, lapses: 1, ease: 1.96 } } });
  await expect(row(page, "Due cards: 0")).toBeVisible();
});

test("check 5: a right answer at 95 points reaches level 2, with a toast", async ({ page }) => {
  await open(page, "/quiz/quick", { stats: { totalPoints: 95 } });
  await freezeTime(page);
  await (await rightOption(page)).click();
  await expect(page.locator("#root").getByText("Level up! You are now level 2")).toBeVisible();

  await page.clock.resume();
  await button(page, "Close").click();
  await tab(page, "Home").click();
  await expect(text(page, "Level 2")).toBeVisible();
  await expect(text(page, "100 / 300 points")).toBeVisible();
});

test("check 6: a streak grows the next day and restarts after a gap", async ({ page }) => {
  await open(page, "/", {
    stats: { currentStreak: 3, bestStreak: 3, lastActiveDate: dateKey(TODAY - DAY) },
    cards: { arbol: dueCard() },
  });
  await gradeFromHome(page, "Good");
  await expect(image(page, "Streak: 4 days")).toBeVisible();

  await pass(page, 2 * DAY);
  await expect(image(page, "Streak: 0 days")).toBeVisible();
  await gradeFromHome(page, "Good");
  await expect(image(page, "Streak: 1 day")).toBeVisible();
});

test("check 7: Speed Round ends at exactly 60 seconds, with score and rank", async ({ page }) => {
  await startGame(page, "speed");
  await hit(page, 2);
  await pass(page, 58_999);
  await expect(page.getByRole("timer")).toHaveAccessibleName("1 second left");
  await pass(page, 1);
  await expect(page.getByRole("main")).toContainText(/Score\s*20/);
  await expect(text(page, "Rank 1 in your top 10")).toBeVisible();
});

test("check 8: the top 10 turns away 30, and 500 takes gold and drops the 40", async ({ page }) => {
  const topTen = [130, 120, 110, 100, 90, 80, 70, 60, 50, 40];
  const savedScores = async () => (await saved(page)).scores.speed.map(({ score }) => score);
  await startGame(page, "speed", {
    scores: { speed: topTen.map((score) => ({ id: `${score}`, score, at: TODAY - DAY })) },
  });
  await hit(page, 3);
  await pass(page, 60_000);
  await expect(page.getByRole("main")).toContainText(/Score\s*30/);
  await expect(text(page, "No medal this time")).toBeVisible();
  expect(await savedScores()).toEqual(topTen);

  await pass(page, 1000);
  await button(page, "Play again").click();
  await hit(page, 50);
  await pass(page, 60_000);
  await expect(text(page, "Gold medal")).toBeVisible();
  await expect(text(page, "40")).toBeHidden();
  await expect.poll(savedScores).toEqual([500, ...topTen.slice(0, 9)]);
});

test("check 9: 0.5× slows the clip in place, and the transcript waits", async ({ page }) => {
  await open(page, EXERCISE_ADDRESS);
  await play(page);
  await expect.poll(() => position(page)).toBeGreaterThan(1);
  const before = await position(page);

  await radio(page, "0.5×").click();
  const slowed = await player(page);
  expect(slowed).toMatchObject({ rate: 0.5, keepsPitch: true, sounding: true });
  expect(slowed.position).toBeGreaterThanOrEqual(before);
  await expect.poll(() => position(page)).toBeGreaterThan(slowed.position);
  expect(await clipsHeard(page)).toEqual([CLIP]);

  await expect(transcript(page)).toHaveCount(0);
  await submitAnswers(page);
  await expect(transcript(page)).toBeVisible();
});

test("check 10: hable is almost hablé, whose accent is highlighted", async ({ page }) => {
  await open(page, HABLE_ADDRESS);
  await field(page).fill("hable");
  await button(page, "Check").click();
  await expect(text(page, "Almost: the accent is missing")).toBeVisible();

  const letter = page.getByTestId("letter-at-fault");
  await expect(letter).toHaveText("é");
  await expect(letter.locator("..")).toHaveText("hablé");
  await expect(letter).toHaveCSS("text-decoration-line", "underline");
  await expect(letter).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await expectSaved(page, {
    stats: { totalPoints: 0 },
    forms: { "hablar/preterito_yo": { run: 0 } },
  });
});

test("check 11: Lesson 2, killed after step 3, resumes at step 4", async ({ page }) => {
  await open(page, "/learn/lessons");
  await row(page, "A ticket, please").click();
  await studyWords(page, 2, 1);
  await button(page, "Continue").click();
  await studyWords(page, 2, 3);
  await expectStep(page, 2, 4);

  await reload(page);
  await expectStep(page, 2, 4);
  await page.goto("/");
  await expect(text(page, "Lesson 2 · 60%")).toBeVisible();
  await button(page, "Continue").click();
  await expectStep(page, 2, 4);
});

test("check 12: a confirmed reset returns to zero and keeps the content", async ({ page }) => {
  const learner = sampleLearner("weeks", new Date(TODAY));
  await open(page, "/", learner);
  await tab(page, "Settings").click();
  await button(page, "Reset all progress").click();
  await button(page, "Cancel").click();
  expect(await saved(page)).toEqual(learner);

  await button(page, "Reset all progress").click();
  await button(page, "Delete everything").click();
  await tab(page, "Home").click();
  await expectNewLearnersHome(page);
  await expect.poll(() => saved(page)).toEqual(NEW_PROGRESS);

  await reload(page);
  await expectNewLearnersHome(page);
  await row(page, "Vocabulary").click();
  await expect(row(page, "All words")).toContainText("1,963 words");
});
