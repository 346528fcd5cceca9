import { expect, type Page } from "@playwright/test";

import { storedValues } from "@/dev/sampleLearners";
import { loadRecords } from "@/device/records";
import { applyChanges, NEW_PROGRESS } from "@/rules/changes";
import { MemoryStorage } from "@/test/stand-ins/MemoryStorage";
import type { Changes, ReviewCard } from "@/types/progress";

import { expectScreen } from "./screen";

const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
/** Far enough from midnight for no test to cross it. */
export const TODAY = new Date(2027, 2, 10, 12).getTime();

/** A screen binds its keys and starts its timers just after it is drawn. */
export async function settle(page: Page) {
  await expectScreen(page);
  await page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
}

/** Opens the app for the first time in a test, for a learner with this progress. */
export async function open(page: Page, address: string, progress?: Changes) {
  if (progress) {
    await page.addInitScript(
      (values) => location.host && localStorage.length === 0 && Object.assign(localStorage, values),
      await storedValues(applyChanges(NEW_PROGRESS, progress))
    );
  }
  await page.clock.install({ time: TODAY });
  await page.goto(address);
  await settle(page);
}

export async function reload(page: Page) {
  await page.reload();
  await settle(page);
}

/** From here on the page's time moves only by `pass`. */
export async function freezeTime(page: Page) {
  await page.clock.pauseAt(TODAY + HOUR);
}

export async function pass(page: Page, milliseconds: number) {
  await settle(page);
  await page.clock.fastForward(milliseconds);
  await settle(page);
}

/** What the app would find if it were opened now. */
export async function saved(page: Page) {
  const storage = new MemoryStorage();
  for (const [key, value] of await page.evaluate(() => Object.entries(localStorage))) {
    await storage.set(key, value);
  }
  const loaded = await loadRecords(storage);
  if (loaded === "newer" || loaded.damaged) throw new Error("The app saved what it cannot read.");
  return loaded.progress;
}

export async function expectSaved(page: Page, part: Record<string, unknown>) {
  await expect.poll(() => saved(page)).toMatchObject(part);
}

export function dueCard(history: Partial<ReviewCard> = {}): ReviewCard {
  const at = TODAY - HOUR;
  return {
    ease: 2.5,
    intervalDays: 0,
    repetitions: 0,
    lapses: 0,
    dueAt: at,
    createdAt: at,
    ...history,
  };
}
