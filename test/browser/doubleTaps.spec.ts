import type { Locator } from "@playwright/test";

import { dueCard, expectSaved, freezeTime, open, pass } from "./support/app";
import { expect, test } from "./support/fixtures";
import { EXERCISE, EXERCISE_ADDRESS } from "./support/listening";
import { rightOption } from "./support/questions";
import { button, pointOn, radio, row, tab, text } from "./support/screen";
import { field, HABLE_ADDRESS } from "./support/typing";

/** Two taps 150 ms apart on the page's frozen clock, however slow the machine is. */
async function doubleTap(control: Locator) {
  const page = control.page();
  await pass(page, 1000);
  const point = await pointOn(control);
  await page.mouse.click(...point);
  await pass(page, 150);
  await page.mouse.click(...point);
  await pass(page, 1000);
}

test("a double tap in a quiz answers once and advances once", async ({ page }) => {
  await open(page, "/quiz/quick");
  await freezeTime(page);
  await doubleTap(await rightOption(page));
  await doubleTap(button(page, "Next"));
  await expect(text(page, "2 of 10")).toBeVisible();
  await expect(button(page, "Next")).toBeDisabled();
  await expectSaved(page, { stats: { totalPoints: 5 } });
});

test("a double tap in review neither grades unseen nor turns the next card", async ({ page }) => {
  await open(page, "/review", { cards: { arbol: dueCard(), tren: dueCard() } });
  await freezeTime(page);
  await doubleTap(button(page, "Show answer"));
  await expect(text(page, "1 of 2")).toBeVisible();
  await doubleTap(button(page, /^Good/));
  await expect(text(page, "2 of 2")).toBeVisible();
  await expect(button(page, "Show answer")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: 2 } });
});

test("a double tap on Check leaves the verdict on screen", async ({ page }) => {
  await open(page, HABLE_ADDRESS);
  await freezeTime(page);
  await field(page).fill("hablé");
  await doubleTap(button(page, "Check"));
  await expect(text(page, "Correct")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: 3 } });
});

test("a double tap in listening skips neither a question nor the result", async ({ page }) => {
  await open(page, EXERCISE_ADDRESS);
  await freezeTime(page);
  for (const { options, answerIndex } of EXERCISE.questions) {
    await radio(page, options[answerIndex]).click();
    await doubleTap(button(page, /^(Next|Submit)$/));
  }
  await expect(text(page, "3/3")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: 15 } });
});

test("a double tap on Close goes back one screen", async ({ page }) => {
  await open(page, "/learn");
  await row(page, "Listening").click();
  await row(page, EXERCISE.titleEn).click();
  await freezeTime(page);
  await doubleTap(button(page, "Close"));
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Listening");
});

test("a double tap on Done does not press the tab that appears beneath it", async ({ page }) => {
  await open(page, "/", { cards: { arbol: dueCard() } });
  await row(page, "Due cards: 1").click();
  await button(page, "Show answer").click();
  await button(page, /^Good/).click();
  await freezeTime(page);
  await doubleTap(button(page, "Done"));
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
});
