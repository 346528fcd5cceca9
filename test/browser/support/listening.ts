import { expect, type Page } from "@playwright/test";

import { clipOf } from "@/course/clips";
import { EXERCISES } from "@/course/listening";
import { getById } from "@/course/lookup";

import { expectSounding } from "./audio";
import { button, radio } from "./screen";

export const EXERCISE = getById(EXERCISES, "platform_change");
export const EXERCISE_ADDRESS = `/listen/${EXERCISE.id}`;
export const CLIP = clipOf.exercise(EXERCISE);

export function waveform(page: Page) {
  return page.getByRole("slider", { name: "Position in the recording" });
}

/** Looks through the whole document, so that a transcript which is only hidden is found too. */
export function transcript(page: Page) {
  return page.getByText(EXERCISE.transcript[1].es);
}

export async function play(page: Page) {
  await button(page, "Play").click();
  await expectSounding(page, CLIP);
}

/** Answers every question, the first `mistakes` of them wrongly. */
export async function submitAnswers(page: Page, mistakes = 0) {
  for (const [index, { options, answerIndex }] of EXERCISE.questions.entries()) {
    await radio(page, options.at(index < mistakes ? answerIndex - 1 : answerIndex)).click();
    await button(page, /^(Next|Submit)$/).click();
  }
  await expect(button(page, "Try again")).toBeVisible();
}
