import { expectSaved, open, reload } from "./support/app";
import { expect, test } from "./support/fixtures";
import { answerRightly } from "./support/questions";
import { button, prompt, row, text } from "./support/screen";

test("the Daily Quiz resumes after a reload and pays once a day", async ({ page }) => {
  await open(page, "/quiz/daily");
  const firstQuestion = await prompt(page).textContent();
  await answerRightly(page, 4);
  await reload(page);
  await expect(text(page, "5 of 10")).toBeVisible();
  await answerRightly(page, 6);
  await expect(text(page, "+50 points")).toBeVisible();

  await button(page, "Try again").click();
  await expect(prompt(page)).toHaveText(firstQuestion);
  await answerRightly(page, 1);
  await button(page, "Close").click();
  await expect(row(page, "Daily Quiz")).toContainText("Done today");
  await expectSaved(page, { stats: { totalPoints: 50 } });
});
