import type { Locator, Page } from "@playwright/test";

import { open, pass } from "./support/app";
import { expect, test } from "./support/fixtures";
import { answerRightly } from "./support/questions";
import { button, heading, row, tab, text } from "./support/screen";

/** Long enough for a screen to start preparing what may come next. */
const REST = 1000;

/** The text in front just after a click, before anything that was put off to a later frame. */
function shownAtOnce(control: Locator) {
  return control.evaluate(async (element: HTMLElement) => {
    element.click();
    await Promise.resolve();
    return document.querySelector("[data-layer=shown]").textContent;
  });
}

async function untilPrepared(page: Page, hiddenText: string) {
  await pass(page, REST);
  await expect(page.getByText(hiddenText, { exact: true })).toBeAttached();
}

test("a pressed tab shows what was just earned in its first frame", async ({ page }) => {
  await open(page, "/practice");
  await untilPrepared(page, "0 / 100 points");
  await row(page, "Quick Quiz").click();
  await answerRightly(page, 1);
  await button(page, "Close").click();
  await expect(heading(page, "Practice")).toBeVisible();
  expect(await shownAtOnce(tab(page, "Home"))).toContain("5 / 100 points");
  await expect(page).toHaveURL("/");
});

test("of several tabs pressed within a frame, the last one stays", async ({ page }) => {
  await open(page, "/");
  await page
    .getByRole("tab")
    .evaluateAll((tabs: HTMLElement[]) => [4, 0, 3, 2].forEach((index) => tabs[index].click()));
  await expect(page).toHaveURL("/practice");
  await expect(heading(page, "Practice")).toBeVisible();
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Practice");
});

test("the prepared word list takes on each category, with no search left over", async ({
  page,
}) => {
  await open(page, "/learn/vocabulary");
  await untilPrepared(page, "hola");
  await expect(page).toHaveURL("/learn/vocabulary");
  await row(page, "Animals").click();
  await expect(page).toHaveURL("/learn/vocabulary/animals");
  await expect(button(page, "Play perro")).toBeVisible();
  await expect(text(page, "hola")).toBeHidden();
  await page.getByRole("searchbox").fill("tren");

  await page.goBack();
  await untilPrepared(page, "hola");
  await row(page, "All words").click();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await row(page, "hola").click();
  await expect(page).toHaveURL("/learn/vocabulary/word/hola");
});

test("preparing the word list leaves the browser's Back and Forward as they were", async ({
  page,
}) => {
  await open(page, "/learn");
  await row(page, "Vocabulary").click();
  await untilPrepared(page, "hola");
  await row(page, "Animals").click();
  await expect(heading(page, "Animals")).toBeVisible();
  await page.goBack();
  await untilPrepared(page, "hola");
  await page.goForward();
  await expect(heading(page, "Animals")).toBeVisible();
  await page.goBack();
  await untilPrepared(page, "hola");
  await page.goBack();
  await expect(heading(page, "Learn")).toBeVisible();
});

test("results prepared under the categories cannot be seen or reached", async ({ page }) => {
  await open(page, "/learn/vocabulary");
  await expect(row(page, "Animals")).toBeVisible();
  const categories = page.getByRole("main").locator("[data-layer]");
  const before = await categories.screenshot();

  await page.getByRole("searchbox").click();
  const covered = page.getByRole("main").getByLabel("Play hola");
  await covered.focus();
  await expect(page.getByRole("searchbox")).toBeFocused();
  await expect(button(page, "Play hola")).toBeHidden();
  expect((await categories.screenshot()).equals(before)).toBe(true);
});

test("a first letter uncovers its results in its own frame", async ({ page }) => {
  await open(page, "/learn/vocabulary");
  await page.getByRole("searchbox").click();
  const firstWord = page.getByRole("main").getByText("hola", { exact: true });
  const shown = await firstWord.evaluate(
    (word, category) => {
      document.execCommand("insertText", false, "c");
      return [word, category].map((element) => element.checkVisibility() && element.textContent);
    },
    await row(page, "All words").elementHandle()
  );
  expect(shown).toEqual(["con permiso", false]);
  await row(page, "con permiso").click();
  await expect(page).toHaveURL("/learn/vocabulary/word/con_permiso");
});

test("a search follows dead keys, deleting and a repeated query, and Enter ends it", async ({
  page,
}) => {
  await open(page, "/learn/vocabulary");
  const field = page.getByRole("searchbox");
  await field.pressSequentially("pap");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Input.imeSetComposition", { text: "´", selectionStart: 1, selectionEnd: 1 });
  await page.keyboard.insertText("é");
  await expect(field).toHaveValue("papé");
  await expect(button(page, "Play papel")).toBeVisible();
  await expect(button(page, "Play papá")).toBeHidden();
  await field.press("Backspace");
  await expect(button(page, "Play papá")).toBeVisible();

  await button(page, "Clear the search").click();
  await expect(button(page, "Play papá")).toBeHidden();
  await page.keyboard.insertText("pap");
  await field.press("Enter");
  await expect(field).not.toBeFocused();
  await expect(button(page, "Play papá")).toBeVisible();
});

test("clearing a search returns to the categories where they were left", async ({ page }) => {
  await open(page, "/learn/vocabulary");
  await row(page, "Animals").scrollIntoViewIfNeeded();
  await page.getByRole("searchbox").fill("perro");
  await expect(button(page, "Play perro")).toBeVisible();
  await expect(row(page, "Animals")).toBeHidden();
  await button(page, "Clear the search").click();
  await expect(row(page, "Animals")).toBeInViewport();
  await expect(button(page, "Play hola")).toBeHidden();
});
