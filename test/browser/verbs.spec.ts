import { PERSON_LABELS } from "@/constants/conjugation";
import { clipOf } from "@/course/clips";
import { cellsOf } from "@/course/verbs";

import { open } from "./support/app";
import { clipsHeard, livePlayers } from "./support/audio";
import { expect, test } from "./support/fixtures";
import { button, row } from "./support/screen";

const TABLE = cellsOf({ verbIds: ["tener"], tenses: ["preterito"] });

test.beforeEach(({ page }) => open(page, "/learn/verbs/tener?tense=preterito"));

test("Play all walks down the table", async ({ page }) => {
  await button(page, "Play all").click();
  await expect.poll(() => clipsHeard(page)).toEqual(TABLE.map(clipOf.cell));
});

test("100 forms played in a row leave no player behind", async ({ page }) => {
  const cells = Array.from({ length: 100 }, (_item, index) => TABLE[index % TABLE.length]);
  for (const [index, { person }] of cells.entries()) {
    await row(page, PERSON_LABELS[person]).press("Enter");
    await expect.poll(() => clipsHeard(page), { intervals: [20] }).toHaveLength(index + 1);
    expect((await livePlayers(page)).length).toBeLessThanOrEqual(1);
  }
  expect(await clipsHeard(page)).toEqual(cells.map(clipOf.cell));
  await expect.poll(() => livePlayers(page)).toEqual([]);
});
