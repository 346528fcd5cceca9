import { open, settle } from "./support/app";
import { expectSounding, livePlayers, player, position } from "./support/audio";
import { expect, test } from "./support/fixtures";
import {
  CLIP,
  EXERCISE,
  EXERCISE_ADDRESS,
  play,
  submitAnswers,
  waveform,
} from "./support/listening";
import { button, drag, heading, press, radio, row } from "./support/screen";

const { duration, sentences, questions } = EXERCISE;

test("the waveform seeks by tap and by drag", async ({ page }) => {
  await open(page, EXERCISE_ADDRESS);
  await waveform(page).click();
  await play(page);
  await button(page, "Pause").click();
  expect((await player(page)).startedAt).toBeCloseTo(duration / 2, 0);

  await drag(waveform(page), 0.8, 0.25);
  await expect.poll(() => position(page)).toBeCloseTo(duration / 4, 0);
  expect((await player(page)).paused).toBe(true);
});

test("the waveform's keys and the skip buttons move five seconds", async ({ page }) => {
  const expectAt = async (seconds: number) => {
    await expect(waveform(page)).toHaveAttribute("aria-valuenow", `${Math.floor(seconds)}`);
    await expect.poll(() => position(page)).toBeCloseTo(seconds, 1);
  };
  await open(page, EXERCISE_ADDRESS);
  await press(page, "Space");
  await expectSounding(page, CLIP);
  await press(page, "Space");

  await waveform(page).press("Home");
  await expectAt(0);
  await press(page, "ArrowRight", "ArrowRight");
  await expectAt(10);
  await press(page, "ArrowLeft");
  await expectAt(5);
  await button(page, "Forward 5 seconds").click();
  await expectAt(10);
  await button(page, "Back 5 seconds").click();
  await expectAt(5);
});

test("the player opens at the speed chosen in Settings", async ({ page }) => {
  await open(page, "/settings");
  await radio(page, "0.75×").click();
  await page.goto(EXERCISE_ADDRESS);
  await expect(radio(page, "0.75×")).toBeChecked();
  await play(page);
  expect(await player(page)).toMatchObject({ rate: 0.75, keepsPitch: true });
});

test("Hear that sentence plays the evidence and stops", async ({ page }) => {
  const { evidence } = questions[1];
  const [before, sentence, after] = sentences.slice(evidence - 1);
  await open(page, EXERCISE_ADDRESS, { settings: { defaultSpeed: 0.5 } });
  await submitAnswers(page);
  await button(page, "Hear that sentence").nth(1).click();
  await expectSounding(page, CLIP);
  expect(await position(page)).toBeGreaterThanOrEqual(before.end);
  await expect(button(page, EXERCISE.transcript[evidence].es)).toHaveAttribute(
    "aria-current",
    "true"
  );
  await expect.poll(() => player(page)).toMatchObject({ paused: true });

  const { startedAt, position: stoppedAt } = await player(page);
  expect(startedAt).toBeGreaterThanOrEqual(before.end);
  expect(startedAt).toBeLessThanOrEqual(sentence.start);
  expect(stoppedAt).toBeGreaterThanOrEqual(sentence.end);
  // A timer stops the sound, so a busy machine may let it run a little past the pause.
  expect(stoppedAt).toBeLessThan((after.start + after.end) / 2);
});

test("a looped sentence starts again until the loop is switched off", async ({ page }) => {
  const { start, end } = sentences[2];
  const often = { intervals: [50] };
  await open(page, EXERCISE_ADDRESS);
  await submitAnswers(page);
  const loop = page.getByRole("switch", { name: "Loop sentence 3" });
  await loop.check();
  await expect.poll(() => position(page), often).toBeGreaterThan((start + end) / 2);
  await expect.poll(() => position(page), often).toBeLessThan((start + end) / 2);

  await loop.uncheck();
  expect(await player(page)).toMatchObject({ paused: true });
  expect(await position(page)).toBeGreaterThanOrEqual(sentences[1].end);
});

test("nothing sounds once the exercise is left, by Close or by Back", async ({ page }) => {
  await open(page, "/learn/listening");
  for (const leave of [() => button(page, "Close").click(), () => page.goBack()]) {
    await row(page, EXERCISE.titleEn).click();
    await play(page);
    await leave();
    await expect(heading(page, "Listening")).toBeVisible();
    await settle(page);
    expect(await livePlayers(page)).toEqual([]);
  }
});
