import { expect, type Page } from "@playwright/test";

import { LESSONS } from "@/course/lessons";
import { VOCABULARY } from "@/course/vocabulary";
import { withArticle } from "@/rules/words";

import { settle } from "./app";
import { press, prompt, text } from "./screen";

/** Lessons and steps are counted from 1, as on the screen. */
export async function expectStep(page: Page, lesson: number, step: number) {
  const steps = LESSONS[lesson - 1].steps.length;
  await expect(text(page, `Lesson ${lesson} · Step ${step} of ${steps}`)).toBeVisible();
  await settle(page);
}

export async function studyWords(page: Page, lesson: number, step: number) {
  await expectStep(page, lesson, step);
  for (const id of LESSONS[lesson - 1].steps[step - 1].refIds) {
    await expect(prompt(page)).toHaveText(withArticle(VOCABULARY.byId[id]));
    await press(page, "ArrowRight");
  }
}
