import type { Page } from "@playwright/test";

import { freezeTime, open } from "./support/app";
import { expect, test } from "./support/fixtures";
import { hit, startGame } from "./support/games";
import { EXERCISE_ADDRESS } from "./support/listening";
import { rightOption } from "./support/questions";
import { press } from "./support/screen";
import { enterAnswer, HABLE_ADDRESS } from "./support/typing";

function announcements(page: Page) {
  return page.getByRole("log").getByRole("paragraph");
}

test("a quiz verdict and a toast are announced", async ({ page }) => {
  await open(page, "/quiz/quick", { stats: { totalPoints: 95 } });
  await freezeTime(page);
  await (await rightOption(page)).click();
  await expect(announcements(page)).toHaveText([/^Correct\. ./, "Level up! You are now level 2"]);
});

test("a typing verdict is announced with the right form", async ({ page }) => {
  await open(page, HABLE_ADDRESS);
  await freezeTime(page);
  await enterAnswer(page, "hable");
  await expect(announcements(page)).toHaveText(["Almost: the accent is missing. hablé"]);
});

test("a listening score is announced", async ({ page }) => {
  await open(page, EXERCISE_ADDRESS);
  await freezeTime(page);
  await press(page, "1", "Enter", "1", "Enter", "1", "Enter");
  await expect(announcements(page)).toContainText([/^\d of 3\. /]);
});

test("each verdict in a game is announced", async ({ page }) => {
  await startGame(page, "speed");
  await hit(page, 2);
  await expect(announcements(page)).toHaveText(["Correct", "Correct"]);
});
