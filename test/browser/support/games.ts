import { expect, type Page } from "@playwright/test";

import type { Changes, Game } from "@/types/progress";

import { freezeTime, open, pass } from "./app";
import { rightOption } from "./questions";
import { button } from "./screen";

/** Starts a game with its clock standing at zero. */
export async function startGame(page: Page, game: Game, progress?: Changes) {
  await open(page, `/game/${game}`, progress);
  await freezeTime(page);
  await button(page, "Start").click();
  await expect(button(page, "Pause")).toBeVisible();
}

/** Gives right answers in Speed Round or Shootout, half a second apart. */
export async function hit(page: Page, count: number) {
  for (let hits = 0; hits < count; hits += 1) {
    await (await rightOption(page)).click();
    await pass(page, 500);
  }
}
