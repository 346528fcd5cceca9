import type { Page } from "@playwright/test";

import { clipsHeard, position } from "./support/audio";
import { expect } from "./support/fixtures";
import { EXERCISE, EXERCISE_ADDRESS, play, waveform } from "./support/listening";
import { expectOfflineCopy, test } from "./support/ownHost";
import { button, heading, tab, text } from "./support/screen";

function releaseOf(page: Page) {
  return page.locator("html").getAttribute("data-release");
}

test("one visit, with its progress shown, saves clips that play and seek with no server", async ({
  page,
  host,
}) => {
  const download = page.getByRole("progressbar", { name: "Saving for offline use" });
  await page.goto("/");
  await expect(download).toHaveAttribute("aria-valuenow", /^[1-9]\d?$/);
  await tab(page, "Practice").click();
  await expect(heading(page, "Quizzes")).toBeVisible();
  await tab(page, "Home").click();
  await expectOfflineCopy(page);
  await expect(download).toBeHidden();
  host.stop();

  await page.goto("/learn/vocabulary/word/arbol");
  await button(page, "Play árbol").click();
  await expect.poll(() => clipsHeard(page)).toEqual(["words/nature/arbol"]);

  await page.goto(EXERCISE_ADDRESS);
  await waveform(page).click();
  await play(page);
  const start = await position(page);
  expect(start).toBeGreaterThan(0.49 * EXERCISE.duration);
  await expect.poll(() => position(page)).toBeGreaterThan(start + 1);
});

test("a new version waits for the old one to close, then replaces it", async ({
  page,
  context,
  host,
}) => {
  await page.goto("/");
  await expectOfflineCopy(page);
  await host.publish("2");
  await page.reload();
  const waiting = () =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await expect.poll(waiting, { timeout: 120_000 }).toBe(true);
  expect(await releaseOf(page)).toBeNull();
  await expect(text(page, /offline/)).toBeHidden();
  host.stop();

  const newWorker = context.serviceWorkers().at(-1);
  await page.close();
  await expect.poll(() => newWorker.evaluate("serviceWorker.state")).toBe("activated");
  const reopened = await context.newPage();
  await reopened.goto("/");
  await expect(button(reopened, "Continue")).toBeVisible();
  expect(await releaseOf(reopened)).toBe("2");
  const copiesOfThePage = await reopened.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const copies = stores.map((store) => store.keys("/index.html", { ignoreSearch: true }));
    return (await Promise.all(copies)).flat().length;
  });
  expect(copiesOfThePage).toBe(1);
});
