import { expect, type Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit/string";

import { ENGLISH } from "@/constants/strings/english";
import { VOCABULARY } from "@/course/vocabulary";
import { blankOut } from "@/rules/marks";
import { withArticle } from "@/rules/words";

import { button, press, prompt, text } from "./screen";

const PROMPTS_AND_ANSWERS = VOCABULARY.words.flatMap((word) => [
  [withArticle(word), word.glossEn],
  [word.glossEn, withArticle(word)],
  [blankOut(word.examples[0].es), word.headword],
  [word.examples[0].es.replace(/[[\]]/g, ""), ENGLISH.words.types[word.wordType]],
]);

/** Matches whatever someone who knows every word would take for the answer. */
export function answerTo(question: string) {
  const answers = PROMPTS_AND_ANSWERS.filter(([asked]) => asked === question.replace(/\s/g, " "));
  return new RegExp(`^(${answers.map(([, answer]) => escapeRegExp(answer)).join("|")})$`);
}

export async function rightOption(page: Page) {
  return button(page, answerTo(await prompt(page).textContent()));
}

export async function answerRightly(page: Page, count: number) {
  for (let answered = 0; answered < count; answered += 1) {
    await (await rightOption(page)).click();
    await expect(text(page, "Correct")).toBeVisible();
    await press(page, "Enter");
  }
}
