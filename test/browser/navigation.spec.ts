import type { Page } from "@playwright/test";

import { open, reload } from "./support/app";
import { expect, test } from "./support/fixtures";
import { button, heading, press, radio, row, tab, text } from "./support/screen";

const HOME = /^Buen[oa]s /;

async function expectAt(page: Page, address: string, title: string | RegExp) {
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  await expect(page).toHaveURL(({ pathname }) => pathname === address);
}

test("Back and Forward retrace tabs, pages and exercises", async ({ page }) => {
  const trail = [
    { address: "/", title: HOME },
    { address: "/learn", title: "Learn", link: tab(page, "Learn") },
    { address: "/learn/verbs", title: "Verbs", link: row(page, "Verbs") },
    { address: "/learn/verbs/ser", title: "Verbs", link: row(page, "ser") },
    { address: "/typing", title: "Verb typing", link: button(page, "Practice typing") },
  ];
  await open(page, "/");
  for (const { address, title, link } of trail.slice(1)) {
    await link.click();
    await expectAt(page, address, title);
  }
  for (const { address, title } of trail.slice(0, -1).reverse()) {
    await page.goBack();
    await expectAt(page, address, title);
  }
  for (const { address, title } of trail.slice(1)) {
    await page.goForward();
    await expectAt(page, address, title);
  }
});

test("a section opened from Home has a clean address, and Back returns Home", async ({ page }) => {
  await open(page, "/");
  await row(page, "Grammar").click();
  await expect.soft(page).toHaveURL("/learn/grammar");
  await page.goBack();
  await expectAt(page, "/", HOME);
});

test("no address keeps the router's own parameter", async ({ page }) => {
  await open(page, "/quiz/quick");
  await button(page, "Close").click();
  await expect.soft(page).toHaveURL("/practice");
  await row(page, "Daily Quiz").click();
  await expect(page).toHaveURL("/quiz/daily");
});

test("a verb in a listening result opens its table, and the result is still there after", async ({
  page,
}) => {
  await open(page, "/listen/metro_closure");
  for (let question = 0; question < 4; question += 1) await press(page, "1", "Enter");
  await button(page, "estará · estar").click();
  await expectAt(page, "/verb/estar", "Verbs");
  await expect(tab(page, "Futuro")).toHaveAttribute("aria-selected", "true");
  await button(page, "Back").click();
  await expect(button(page, "Next exercise")).toBeVisible();
});

test("Back does not leave a dialog over another screen", async ({ page }) => {
  await open(page, "/");
  await tab(page, "Settings").click();
  await button(page, "Reset all progress").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
});

for (const [address, title, parent, parentTitle] of [
  ["/learn/vocabulary", "Vocabulary", "/learn", "Learn"],
  ["/listen/platform_change", "Platform change", "/learn/listening", "Listening"],
  ["/game/match", "Word Match", "/practice", "Practice"],
  ["/lesson/at_the_station", "New words", "/", HOME],
] as const) {
  test(`${address} loads directly and has a way out`, async ({ page }) => {
    await open(page, address);
    await expect(heading(page, title)).toBeVisible();
    await button(page, /^(Back|Close)$/).click();
    await expectAt(page, parent, parentTitle);
  });
}

for (const address of [
  "/nowhere",
  "/listen/nothing",
  "/learn/vocabulary/word/constructor",
  "/typing?verb=cantar",
]) {
  test(`${address} is not found, and leads Home`, async ({ page }) => {
    await open(page, address);
    await expect(heading(page, "No train stops here")).toBeVisible();
    await button(page, "Go to Home").click();
    await expectAt(page, "/", HOME);
    await tab(page, "Learn").click();
    await expectAt(page, "/learn", "Learn");
  });
}

test("language and theme apply at once and outlast a reload", async ({ page }) => {
  await open(page, "/");
  await tab(page, "Settings").click();
  await radio(page, "Dark").click();
  await radio(page, "Español").click();
  await tab(page, "Inicio").click();
  for (const step of [async () => {}, reload]) {
    await step(page);
    await expect(button(page, "Continuar")).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "es");
    await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(28, 25, 23)");
  }
});

test.describe("when the vocabulary fails to load", () => {
  test.use({ expectedProblem: /ERR_FAILED|vocabulary-\w+\.js/ });

  test("the error boundary leads to a Home that works", async ({ page }) => {
    await page.route("**/vocabulary-*.js", (route) => route.abort());
    await open(page, "/quiz/quick", { stats: { totalPoints: 40 } });
    await expect(heading(page, "Something went wrong")).toBeVisible();

    await page.unrouteAll();
    await button(page, "Go to Home").click();
    await expectAt(page, "/", HOME);
    await expect(text(page, "40 / 100 points")).toBeVisible();
    await expect(button(page, /^Play /)).toBeVisible();
  });
});
