import { open } from "./support/app";
import { expect, test } from "./support/fixtures";
import { answerRightly } from "./support/questions";
import { heading, text } from "./support/screen";

test("Chromium finds the app installable", async ({ page, context }) => {
  await open(page, "/");
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send("Page.getAppManifest");
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Andén", start_url: "/", display: "standalone" });
  for (const { src, sizes } of manifest.icons) {
    const trueSize = await page.evaluate(async (address) => {
      const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
      return `${width}x${height}`;
    }, src);
    expect(trueSize).toBe(sizes);
  }

  const { installabilityErrors } = await browser.send("Page.getInstallabilityErrors");
  // Every test runs in a private window, from which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a second tab waits for the first, then carries on with its progress", async ({
  page,
  context,
}) => {
  await open(page, "/quiz/quick");
  const second = await context.newPage();
  await second.goto("/");
  await expect(heading(second, "Andén is open in another tab")).toBeVisible();

  await answerRightly(page, 1);
  await page.close();
  await expect(text(second, "5 / 100 points")).toBeVisible();
});
