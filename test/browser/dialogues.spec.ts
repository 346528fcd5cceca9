import { clipOf } from "@/course/clips";
import { DIALOGUES } from "@/course/dialogues";
import { getById } from "@/course/lookup";

import { expectSaved, open } from "./support/app";
import { clipsHeard, livePlayers } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { button, heading, radio, row, text } from "./support/screen";

const DIALOGUE = getById(DIALOGUES, "cafe");
const { lines, speakers } = DIALOGUE;
const CLIPS = lines.map((_line, index) => clipOf.line(DIALOGUE, index));

test.beforeEach(({ page }) => open(page, "/learn/dialogues/cafe"));

test("a line speaks when it is tapped, and shows its English on request", async ({ page }) => {
  await row(page, lines[1].es).click();
  await expect.poll(() => clipsHeard(page)).toEqual([CLIPS[1]]);
  await expect(text(page, lines[1].en)).toBeHidden();
  await page.getByRole("switch", { name: "Show English" }).check();
  await expect(text(page, lines[1].en)).toBeVisible();
});

test("Play all pauses, changes speed, follows the lines and pays at the end", async ({ page }) => {
  await button(page, "Play all").click();
  await expect.poll(() => clipsHeard(page)).toContain(CLIPS[0]);
  await button(page, "Pause").click();
  await button(page, "Speed: 1×").click();
  await radio(page, "1.5×").click();
  await expect.poll(() => livePlayers(page)).toMatchObject([{ paused: true, rate: 1.5 }]);

  await button(page, "Play all").click();
  for (const clip of CLIPS) await expect.poll(() => clipsHeard(page)).toContain(clip);
  await expect(text(page, lines.at(-1).es)).toBeInViewport();
  await expectSaved(page, { stats: { totalPoints: 10 } });
  expect(await clipsHeard(page)).toEqual(CLIPS);
});

test("role-play speaks the other part and hides the learner's until Reveal", async ({ page }) => {
  const part = speakers[0];
  await button(page, "Role-play").click();
  await row(page, part).click();
  for (const [index, { speaker, es, en }] of lines.entries()) {
    if (speaker !== part) continue;
    await expect(text(page, en)).toBeVisible();
    await expect(text(page, es)).toHaveCount(0);
    await button(page, "Reveal").click();
    await expect(text(page, es)).toBeVisible();
    await expect.poll(() => clipsHeard(page)).toEqual(CLIPS.slice(0, index + 1));
    await button(page, "Next").click();
  }
  await expect(heading(page, "End of the scene")).toBeVisible();
  await expectSaved(page, {
    stats: { totalPoints: 10 },
    dialogues: { cafe: { rolePlayed: true } },
  });

  await button(page, "Play the other part").click();
  await expect(text(page, lines.find(({ speaker }) => speaker !== part).en)).toBeVisible();

  await page.goto("/learn/dialogues");
  await expect(button(page, /^Breakfast/)).toHaveAccessibleName(/Role-played Done$/);
});
