import { TOPICS } from "@/course/grammar";
import { LESSONS } from "@/course/lessons";
import { getById } from "@/course/lookup";
import { wordIdsOf } from "@/rules/lessons";

import { expectSaved, open } from "./support/app";
import { expect, test } from "./support/fixtures";
import { expectStep, studyWords } from "./support/lessons";
import { submitAnswers } from "./support/listening";
import { answerRightly } from "./support/questions";
import { button, heading, row, text } from "./support/screen";
import { typeRightForms } from "./support/typing";

const WORD_SETS_QUIZ_AND_LESSON = 2 * 5 + 10 * 5 + 50;

test("Lesson 1 is completed from Home and leads to Lesson 2", async ({ page }) => {
  await open(page, "/");
  await button(page, "Continue").click();
  await studyWords(page, 1, 1);
  await submitAnswers(page);
  await button(page, "Continue").click();
  await studyWords(page, 1, 3);
  await button(page, "Practice typing").click();
  await typeRightForms(page, 6);
  await button(page, "Continue").click();
  await expectStep(page, 1, 5);
  await answerRightly(page, 10);
  await button(page, "Continue").click();

  await expect(heading(page, "Lesson 1 complete")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: WORD_SETS_QUIZ_AND_LESSON + 3 * 5 + 6 * 3 } });
  await button(page, "Next lesson").click();
  await expectStep(page, 2, 1);
  await button(page, "Close").click();
  await expect(text(page, "Lesson 2 · 0%")).toBeVisible();
  await expect(row(page, `Due cards: ${wordIdsOf(LESSONS[0]).length}`)).toBeVisible();
});

test("Lesson 2 is completed from the list, where it then shows as done", async ({ page }) => {
  await open(page, "/learn/lessons");
  await row(page, LESSONS[1].titleEn).click();
  await studyWords(page, 2, 1);
  await button(page, "Continue").click();
  await studyWords(page, 2, 3);
  await button(page, "Take the 5-question check").click();
  for (const { options, answerIndex } of getById(TOPICS, "por_para").questions) {
    await button(page, options[answerIndex]).click();
    await button(page, "Next").click();
  }
  await button(page, "Continue").click();
  await expectStep(page, 2, 5);
  await answerRightly(page, 10);
  await button(page, "Continue").click();

  await expect(heading(page, "Lesson 2 complete")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: WORD_SETS_QUIZ_AND_LESSON + 10 + 5 * 5 } });
  await button(page, "Done").click();
  await expect(row(page, LESSONS[1].titleEn)).toContainText("Done");
});
