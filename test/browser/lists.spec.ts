import { LESSONS } from "@/course/lessons";

import { open, settle } from "./support/app";
import { expect, test } from "./support/fixtures";
import { button, heading, row, text } from "./support/screen";

test("a list that is covered while it scrolls draws no more rows than before", async ({ page }) => {
  await open(page, "/learn/lessons");
  await row(page, LESSONS[2].titleEn).evaluate((lesson: HTMLElement) => {
    let list = lesson.parentElement;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
    lesson.click();
    list.scrollTop = 1500;
    list.dispatchEvent(new Event("scroll"));
  });
  await expect(heading(page, "New words")).toBeVisible();
  await settle(page);
  expect(await page.getByText("Not started").count()).toBeLessThan(LESSONS.length / 2);
  await button(page, "Close").click();
  await expect(row(page, LESSONS[22].titleEn)).toBeInViewport();
});

test("a row that was the last result loses its round corners when more follow", async ({
  page,
}) => {
  await open(page, "/learn/vocabulary/all");
  const first = row(page, "menor").locator("..");
  await page.getByRole("searchbox").fill("menor");
  await expect(text(page, "1 word")).toBeVisible();
  await expect(first).toHaveCSS("border-bottom-left-radius", "16px");
  await page.getByRole("searchbox").press("Backspace");
  await expect(first).toHaveCSS("border-bottom-left-radius", "0px");
});

test("the list of lessons opens at the current one", async ({ page }) => {
  const { id, titleEn } = LESSONS[59];
  await open(page, "/learn/lessons", {
    lessons: { [id]: { stepsDone: 1, status: "inProgress", updatedAt: 1 } },
  });
  await expect(row(page, titleEn)).toBeInViewport();
});
