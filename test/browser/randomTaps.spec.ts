import type { Page } from "@playwright/test";

import { sampleLearner } from "@/dev/sampleLearners";
import { type Random, seededRandom } from "@/rules/random";

import { open, TODAY } from "./support/app";
import { expect, test } from "./support/fixtures";
import { expectScreen, heading } from "./support/screen";

const MOVES = 500;
const RUNS = [
  { seed: 1, width: 390, height: 844, studied: false },
  { seed: 2, width: 320, height: 568, studied: true },
  { seed: 3, width: 844, height: 390, studied: true },
  { seed: 4, width: 1024, height: 768, studied: false },
];

/** Runs in the page: the middle of a control that a tap would reach, scrolled to if need be. */
function findControl(choice: number) {
  const controls = [...document.querySelectorAll("button, input, [role][tabindex='0']")].filter(
    (control) => control.checkVisibility() && !control.closest("[aria-hidden=true]")
  );
  for (const offset of controls.keys()) {
    const control = controls[(choice + offset) % controls.length];
    control.scrollIntoView({ block: "center" });
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (control.contains(document.elementFromPoint(x, y))) return { x, y };
  }
  return undefined;
}

async function tapSomething(page: Page, choice: number) {
  let point = await page.evaluate(findControl, choice);
  if (!point) {
    // The screen is loading, or is ignoring the second half of a double tap.
    await page.clock.fastForward(300);
    point = await (await page.waitForFunction(findControl, choice)).jsonValue();
  }
  await page.mouse.click(point.x, point.y);
}

async function move(page: Page, random: Random) {
  const roll = random(100);
  if (roll < 1) await page.reload();
  else if (roll < 7 && (await page.evaluate("navigation.canGoBack"))) await page.goBack();
  else await tapSomething(page, random(10_000));
}

for (const { seed, studied, ...viewport } of RUNS) {
  test(`${MOVES} random taps, back presses and reloads raise no error (seed ${seed})`, async ({
    page,
  }) => {
    test.slow();
    const random = seededRandom(seed);
    await page.setViewportSize(viewport);
    await open(page, "/", studied ? sampleLearner("weeks", new Date(TODAY)) : undefined);
    for (let moves = 0; moves < MOVES; moves += 1) await move(page, random);
    await page.reload();
    await expectScreen(page);
    await expect(heading(page, "Something went wrong")).toBeHidden();
    await expect(page.getByRole("alert")).toBeHidden();
  });
}
