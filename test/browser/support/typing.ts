import { expect, type Page } from "@playwright/test";

import { PERSON_LABELS, TENSE_NAMES } from "@/constants/conjugation";
import { CELLS } from "@/course/verbs";

import { press, text } from "./screen";

export const HABLE_ADDRESS = "/typing?verb=hablar&tense=preterito&person=yo";

export function field(page: Page) {
  return page.getByRole("textbox", { name: "Your answer" });
}

export async function askedForm(page: Page) {
  const lines = (await page.getByRole("main").innerText()).split("\n");
  return CELLS.find(({ verb, person, tense }) =>
    [verb.infinitive, PERSON_LABELS[person], TENSE_NAMES[tense]].every((line) =>
      lines.includes(line)
    )
  ).form;
}

/** Types wherever the focus is, which has to be the field. */
export async function enterAnswer(page: Page, answer: string) {
  await expect(field(page)).toBeFocused();
  await page.keyboard.insertText(answer);
  await press(page, "Enter");
}

export async function typeRightForms(page: Page, count: number) {
  for (let typed = 0; typed < count; typed += 1) {
    await enterAnswer(page, await askedForm(page));
    await expect(text(page, "Correct")).toBeVisible();
    await press(page, "Enter");
  }
}
