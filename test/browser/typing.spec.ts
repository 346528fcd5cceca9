import { clipOf } from "@/course/clips";
import { CELLS } from "@/course/verbs";

import { expectSaved, open } from "./support/app";
import { clipsHeard } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { button, heading, image, press, prompt, text } from "./support/screen";
import { enterAnswer, field, HABLE_ADDRESS, typeRightForms } from "./support/typing";

test("an accent key writes at the cursor, or over a selection, and keeps the focus", async ({
  page,
}) => {
  await open(page, HABLE_ADDRESS);
  await field(page).pressSequentially("hablmos");
  await press(page, "ArrowLeft", "ArrowLeft", "ArrowLeft");
  await button(page, "á").click();
  await expect(field(page)).toBeFocused();
  await page.keyboard.type("ba");
  await expect(field(page)).toHaveValue("hablábamos");

  await press(page, "ArrowLeft", "ArrowLeft", "ArrowLeft", "Shift+End");
  await button(page, "é").click();
  await expect(field(page)).toHaveValue("hablé");
  await press(page, "Enter");
  await expect(text(page, "Correct")).toBeVisible();
});

test("a round needs no pointer, and a missed form returns once", async ({ page }) => {
  await open(page, "/typing?verb=hablar");
  await press(page, "Enter");
  await expect(page.getByRole("alert")).toHaveText("Type the form first.");
  await enterAnswer(page, "comía");
  await expect(text(page, "Incorrect: another verb")).toBeVisible();
  await press(page, "Enter");
  await typeRightForms(page, 9);
  await expect(text(page, "Second try")).toBeVisible();
  await typeRightForms(page, 1);

  await expect(text(page, "9/10")).toBeVisible();
  await expectSaved(page, { stats: { totalPoints: 30 } });
  await press(page, "Enter");
  await expect(heading(page, "Verbs")).toBeVisible();
});

test("Enter does nothing while a dead key is composing", async ({ page, context }) => {
  await open(page, HABLE_ADDRESS);
  await field(page).pressSequentially("habl");
  const keyboard = await context.newCDPSession(page);
  await keyboard.send("Input.imeSetComposition", { text: "´", selectionStart: 1, selectionEnd: 1 });
  await keyboard.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter" });
  await expect(field(page)).toHaveValue("habl´");
  await expect(button(page, "Check")).toBeVisible();

  await enterAnswer(page, "é");
  await expect(text(page, "Correct")).toBeVisible();
});

test("the field takes 40 characters and leaves spelling to the learner", async ({ page }) => {
  await open(page, HABLE_ADDRESS);
  await expect(field(page)).toHaveAttribute("autocorrect", "off");
  await expect(field(page)).toHaveAttribute("autocapitalize", "none");
  await expect(field(page)).toHaveAttribute("spellcheck", "false");
  await page.keyboard.insertText("a".repeat(45));
  await button(page, "é").click();
  await expect(field(page)).toHaveValue("a".repeat(40));
  await expect(page.getByRole("alert")).toHaveText("This field takes at most 40 characters.");
});

test("a missing accent shows the stress and plays both words", async ({ page }) => {
  await open(page, HABLE_ADDRESS);
  await enterAnswer(page, "hable");
  await expect(image(page, "ha-blé, stressed on blé")).toBeVisible();
  await button(page, "Hear both").click();
  await expect
    .poll(async () => (await clipsHeard(page)).slice(-2))
    .toEqual(["verbs/hablar/preterito_yo", "lookalikes/hable"]);
});

test("dictation speaks a form without naming it, and takes what was heard", async ({ page }) => {
  await open(page, "/learn/verbs/comer?tense=futuro");
  await button(page, /^Dictation/).click();
  await expect(text(page, "Type what you hear")).toBeVisible();
  await expect(prompt(page)).toBeHidden();
  await expect.poll(() => clipsHeard(page)).toHaveLength(1);

  const [clip] = await clipsHeard(page);
  await button(page, "Play the form slowly").click();
  await expect.poll(() => clipsHeard(page)).toEqual([clip, clip]);
  await enterAnswer(page, CELLS.find((cell) => clipOf.cell(cell) === clip).form);
  await expect(text(page, "Correct")).toBeVisible();
});

test("a small phone's keyboard hides neither field, button nor feedback", async ({ page }) => {
  const whole = { ratio: 0.99 };
  await page.setViewportSize({ width: 360, height: 340 });
  await open(page, HABLE_ADDRESS);
  for (const part of [prompt(page), field(page), button(page, "é"), button(page, "Check")]) {
    await expect(part).toBeInViewport(whole);
  }

  await enterAnswer(page, "hablé");
  for (const part of [field(page), text(page, "Correct"), button(page, "Next")]) {
    await expect(part).toBeInViewport(whole);
  }
  await expect(field(page)).toBeFocused();

  await button(page, "Next").click();
  await enterAnswer(page, "hablar");
  // A field without the focus lets the keyboard close.
  await expect(field(page)).not.toBeFocused();
  await page.setViewportSize({ width: 360, height: 640 });
  for (const part of [field(page), text(page, /^Incorrect/), button(page, "Next")]) {
    await expect(part).toBeInViewport(whole);
  }
  await button(page, "Next").click();
  await expect(field(page)).toBeFocused();
});
