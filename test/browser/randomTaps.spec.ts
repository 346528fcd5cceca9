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

/** Unlike `page.evaluate`, this outlasts a step back that turns out to load the page again. */
async function ask(page: Page, expression: string) {
  const [answer] = await (await page.waitForFunction(`[${expression}]`)).jsonValue();
  return answer;
}

async function tapSomething(page: Page, choice: number) {
  let point = await ask(page, `(${findControl})(${choice})`);
  if (!point) {
    // The screen is loading, or is ignoring the second half of a double tap.
    await page.clock.fastForward(300);
    point = await (await page.waitForFunction(findControl, choice)).jsonValue();
  }
  await page.mouse.click(point.x, point.y);
}

/** Chromium's history comes apart when a reload overtakes the step that the last tap began. */
async function reachForReload(page: Page) {
  await page.waitForTimeout(500);
  await page.reload();
}

async function move(page: Page, random: Random) {
  const roll = random(100);
  if (roll < 1) await reachForReload(page);
  // The last tap may be going back too, and the two steps together must stay within the app.
  else if (roll < 7 && (await ask(page, "navigation.currentEntry.index > 1"))) await page.goBack();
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
    await reachForReload(page);
    await expectScreen(page);
    await expect(heading(page, "Something went wrong")).toBeHidden();
    await expect(page.getByRole("alert")).toBeHidden();
  });
}
