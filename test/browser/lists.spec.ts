import { LESSONS } from "@/course/lessons";

import { open, settle } from "./support/app";
import { expect, test } from "./support/fixtures";
import { button, radio, row, tab } from "./support/screen";

test("a word list that scrolls and is redrawn under another screen comes back whole", async ({
  page,
}) => {
  await open(page, "/learn/vocabulary/all");
  await row(page, "hola").evaluate((word: HTMLElement) => {
    let list = word.parentElement;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
    list.scrollTo({ top: 3000, behavior: "smooth" });
    list.addEventListener("scroll", () => word.click(), { once: true });
  });
  await expect(button(page, "Add to review")).toBeVisible();
  await tab(page, "Settings").click();
  await radio(page, "Español").click();
  await tab(page, "Aprender").click();
  await settle(page);
  await button(page, "Volver").click();
  await expect(row(page, "hola")).toBeInViewport();
  expect(await page.getByRole("button").count()).toBeLessThan(100);
});

test("the list of lessons opens at the current one", async ({ page }) => {
  const { id, titleEn } = LESSONS[59];
  await open(page, "/learn/lessons", {
    lessons: { [id]: { stepsDone: 1, status: "inProgress", updatedAt: 1 } },
  });
  await expect(row(page, titleEn)).toBeInViewport();
});
