import { open } from "./support/app";
import { expect, test } from "./support/fixtures";
import { button, press } from "./support/screen";

test("a small phone keeps the marked options in sight above a quiz's feedback", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, "/quiz/quick", { settings: { uiLang: "es" } });
  const marked = page
    .getByRole("button")
    .filter({ has: page.getByLabel(/^(Correcto|Incorrecto)$/) });
  for (let question = 1; question <= 10; question += 1) {
    await expect(page.getByText(`${question} de 10`)).toBeVisible();
    await press(page, "4");
    await expect(marked.last()).toBeInViewport({ ratio: 0.95 });
    await expect(marked.first()).toBeInViewport({ ratio: 0.95 });
    await press(page, "Enter");
  }
});

for (const [address, action] of [
  ["/learn/vocabulary/all", "Add to review"],
  ["/learn/verbs/tener", "Practice typing"],
  ["/learn/verbs/choose", "Start a round"],
]) {
  test(`a phone on its side shows the main button of ${address} unscrolled`, async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await open(page, address);
    await expect(button(page, action)).toBeInViewport({ ratio: 0.95 });
    await page.setViewportSize({ width: 740, height: 360 });
    await expect(button(page, action)).toBeInViewport({ ratio: 0.95 });
  });
}
