import type { Page } from "@playwright/test";

import { VOCABULARY } from "@/course/vocabulary";
import { fold } from "@/rules/text";
import type { Game } from "@/types/progress";

import { expectSaved, pass } from "./support/app";
import { expect, test } from "./support/fixtures";
import { hit, startGame } from "./support/games";
import { answerTo } from "./support/questions";
import { button, heading, image, press, prompt, text } from "./support/screen";

async function expectFirstScore(page: Page, game: Game, score: number) {
  await expect(text(page, "Gold medal")).toBeVisible();
  await expect(page.getByRole("main")).toContainText(`Score${score}`);
  await expectSaved(page, {
    scores: { [game]: [{ score }] },
    stats: { totalPoints: Math.floor(score / 10) },
  });
}

/** A headless page is never hidden, so it is told what a browser would tell it. */
async function setVisibility(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

async function wordToBuild(page: Page) {
  const meaning = await prompt(page).textContent();
  const sorted = (letters: Iterable<string>) => [...letters].sort().join("");
  const tiles = sorted(await button(page, /^.$/).allTextContents());
  return VOCABULARY.words.find(
    ({ glossEn, headword }) => glossEn === meaning && sorted(headword) === tiles
  ).headword;
}

test("Word Match ends with a clear board, less a mistake and plus the time", async ({ page }) => {
  await startGame(page, "match");
  const tile = (name: string | RegExp) =>
    page.getByRole("checkbox").getByText(name, { exact: true });
  const tiles = await page.getByRole("checkbox").allTextContents();
  const words = tiles.filter((_tile, index) => index % 2 === 0);
  await tile(words[0]).click();
  await tile(answerTo(words[1])).click();
  await expect(text(page, "1 mistake")).toBeVisible();

  await pass(page, 20_000);
  for (const word of words) {
    await tile(word).click();
    await tile(answerTo(word)).click();
    await expect(tile(word)).toBeHidden();
  }
  await expectFirstScore(page, "match", 100 - 5 + 40);
});

test("Shootout ends when a miss and two time-outs have taken its lives", async ({ page }) => {
  await startGame(page, "shootout");
  await pass(page, 1500);
  await hit(page, 2);

  const answer = answerTo(await prompt(page).textContent());
  await page.getByRole("button").filter({ hasText: /./, hasNotText: answer }).first().click();
  await expect(image(page, "2 lives left")).toBeVisible();
  for (const lives of ["1 life left", "0 lives left"]) {
    await pass(page, 1000);
    await pass(page, 5000);
    await expect(text(page, "Out of time")).toBeVisible();
    await expect(image(page, lives)).toBeVisible();
  }
  await pass(page, 1000);
  await expectFirstScore(page, "shootout", 13 + 15);
  await expect(heading(page, "Words you missed")).toBeVisible();
});

test("Word Builder is played to its end by tiles and by keys", async ({ page }) => {
  await startGame(page, "builder");
  await page.clock.resume();
  const tapped = await wordToBuild(page);
  await button(page, tapped[1]).first().click();
  await button(page, `Take back ${tapped[1]}, letter 1`).click();
  await button(page, "Hint −5").click();
  for (const letter of tapped.slice(1)) await button(page, letter).first().click();
  let score = 10 + tapped.length - 5;
  await expect(text(page, `Score ${score}`)).toBeVisible();

  await press(page, "Enter", "ArrowRight");
  await expect(text(page, "Skipped")).toBeVisible();
  await press(page, "Enter");
  for (let position = 3; position <= 10; position += 1) {
    await expect(text(page, `${position} of 10`)).toBeVisible();
    const typed = await wordToBuild(page);
    await press(page, ...fold(typed), "Enter");
    score += 10 + typed.length;
  }
  await expectFirstScore(page, "builder", score);
});

test("leaving the app hides Speed Round's board and stops its clock", async ({ page }) => {
  await startGame(page, "speed");
  await hit(page, 2);
  const word = await prompt(page).textContent();
  await setVisibility(page, "hidden");
  await expect(heading(page, "Paused")).toBeVisible();
  await pass(page, 120_000);
  await setVisibility(page, "visible");
  await expect(heading(page, word)).toBeHidden();

  await button(page, "Resume").click();
  await expect(heading(page, word)).toBeVisible();
  await expect(page.getByRole("timer")).toHaveAccessibleName("59 seconds left");
  await pass(page, 59_000);
  await expectFirstScore(page, "speed", 20);
});
