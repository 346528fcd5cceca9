import type { Page } from "@playwright/test";

import { dueCard, open, settle } from "./support/app";
import { expect, test } from "./support/fixtures";
import { EXERCISE, EXERCISE_ADDRESS } from "./support/listening";
import { rightOption } from "./support/questions";
import { button, heading, press, row, tab, text } from "./support/screen";
import { HABLE_ADDRESS } from "./support/typing";

function focus(page: Page) {
  return page.evaluate(() => {
    const element = document.activeElement;
    if (element === document.body) return { place: "nowhere" };
    const hidden = !element.checkVisibility() || element.closest("[aria-hidden=true]");
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    return {
      place: hidden ? "a hidden screen" : "the screen in front",
      name: element.ariaLabel ?? element.textContent.slice(0, 40),
      outlined: outlineStyle !== "none" && parseFloat(outlineWidth) >= 2,
    };
  });
}

/** Presses Tab until the focus has left the page twice, which covers every stop from any start. */
async function faultyTabStops(page: Page) {
  const stops = [];
  for (let exits = 0; exits < 2;) {
    await press(page, "Tab");
    const stop = await focus(page);
    if (stop.place === "nowhere") exits += 1;
    else stops.push(stop);
  }
  expect(stops.length).toBeGreaterThan(2);
  return stops.filter(({ place, outlined }) => place !== "the screen in front" || !outlined);
}

async function expectFocusInFront(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  await settle(page);
  await expect.poll(() => focus(page)).toMatchObject({ place: "the screen in front" });
}

for (const address of ["/", "/settings", EXERCISE_ADDRESS, HABLE_ADDRESS]) {
  test(`every stop of the Tab key in ${address} shows its focus`, async ({ page }) => {
    await open(page, address);
    expect(await faultyTabStops(page)).toEqual([]);
  });
}

test("the Tab key does not reach a tab that was left", async ({ page }) => {
  await open(page, "/");
  await tab(page, "Settings").press("Enter");
  await expectFocusInFront(page, "Settings");
  expect(await faultyTabStops(page)).toEqual([]);
});

test("the Tab key does not reach the screens beneath an exercise", async ({ page }) => {
  await open(page, "/practice");
  await row(page, "Quick Quiz").press("Enter");
  await expect(heading(page, "Quick Quiz")).toBeVisible();
  expect(await faultyTabStops(page)).toEqual([]);
});

test("the focus follows into a page, into an exercise and back", async ({ page }) => {
  await open(page, "/learn");
  await row(page, "Listening").press("Enter");
  await expectFocusInFront(page, "Listening");
  await row(page, EXERCISE.titleEn).press("Enter");
  await expectFocusInFront(page, EXERCISE.titleEn);
  await button(page, "Close").press("Enter");
  await expectFocusInFront(page, "Listening");
});

test("the focus follows a tile on Home into another tab", async ({ page }) => {
  await open(page, "/");
  await row(page, "Grammar").press("Enter");
  await expectFocusInFront(page, "Grammar");
});

test("Enter goes on after a focused option was answered with Enter", async ({ page }) => {
  await open(page, "/quiz/quick");
  await (await rightOption(page)).press("Enter");
  await expect(text(page, "Correct")).toBeVisible();
  await press(page, "Enter");
  await expect(text(page, "2 of 10")).toBeVisible();
});

test("Enter goes on while the answered option still has the focus", async ({ page }) => {
  await open(page, "/quiz/quick");
  const option = await rightOption(page);
  await option.evaluate(async (element: HTMLElement) => {
    element.click();
    await Promise.resolve();
    element.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
  });
  await expect(text(page, "2 of 10")).toBeVisible();
});

test("Space turns a card after review was opened from the keyboard", async ({ page }) => {
  await open(page, "/practice", { cards: { arbol: dueCard() } });
  await button(page, "Start review").press("Enter");
  await expect(button(page, "Show answer")).toBeVisible();
  await settle(page);
  await press(page, "Space");
  await expect(button(page, /^Good/)).toBeVisible();
});

test("a dialog holds the focus, and gives it back on Escape", async ({ page }) => {
  await open(page, "/settings");
  await button(page, "Reset all progress").press("Enter");
  await expect(page.getByRole("dialog")).toBeVisible();
  for (let presses = 0; presses < 4; presses += 1) {
    await press(page, "Tab");
    await expect(page.getByRole("dialog").locator(":focus")).toBeVisible();
  }
  await press(page, "Escape");
  await expect(button(page, "Reset all progress")).toBeFocused();
});
