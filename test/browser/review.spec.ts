import { DAY, dueCard, expectSaved, open, TODAY } from "./support/app";
import { expect, test } from "./support/fixtures";
import { button, drag, heading, press, text, untilTappable } from "./support/screen";

test.beforeEach(({ page }) =>
  open(page, "/review", { cards: { arbol: dueCard({ dueAt: TODAY - DAY }), tren: dueCard() } })
);

test("Space and the number keys carry a round, oldest card first", async ({ page }) => {
  await press(page, "3");
  await expect(heading(page, "el árbol")).toBeVisible();
  await press(page, "Space", "1");
  await expect(heading(page, "el tren")).toBeVisible();
  await press(page, "Space", "4");
  await expect(text(page, "Second look")).toBeVisible();
  await press(page, "Space", "Space");

  await expect(heading(page, "All caught up")).toBeVisible();
  await expectSaved(page, {
    stats: { totalPoints: 4 },
    cards: { arbol: { lapses: 1 }, tren: { ease: 2.6 } },
  });
});

test("a swipe or a tap turns the card, and only the face in view can be read", async ({ page }) => {
  const screen = page.getByRole("main");
  expect(await screen.ariaSnapshot()).not.toContain("tree");

  await drag(screen, 0.8, 0.2);
  await expect(button(page, /^Good/)).toBeVisible();
  await expect(heading(page, "el árbol")).toBeHidden();
  expect(await screen.ariaSnapshot()).toContain("tree");

  await drag(screen, 0.2, 0.8);
  await expect(heading(page, "el árbol")).toBeVisible();
  await untilTappable(page);
  await screen.click();
  await expect(button(page, /^Good/)).toBeVisible();
});

test("a changed grade reschedules the card from before, and is not paid again", async ({
  page,
}) => {
  await press(page, "Space", "1");
  await button(page, "Change last grade (Again)").click();
  await button(page, /^Good/).click();
  await expectSaved(page, {
    stats: { totalPoints: 2 },
    cards: { arbol: { lapses: 0, ease: 2.5, repetitions: 1 } },
  });
});
