import { expect, type Locator, type Page } from "@playwright/test";

type Name = string | RegExp;

function named(role: Parameters<Page["getByRole"]>[0]) {
  return (page: Page, name: Name) => page.getByRole(role, { name, exact: true });
}

export const button = named("button");
export const heading = named("heading");
export const image = named("img");
export const radio = named("radio");
export const tab = named("tab");

/** A row or a tile, whose name runs on past its title. */
export function row(page: Page, title: string) {
  return page.getByRole("button").filter({ has: page.getByText(title, { exact: true }) });
}

/** Text on the screen in front. The screens beneath it stay in the document. */
export function text(page: Page, content: Name) {
  return page.getByRole("main").getByText(content, { exact: true });
}

/** What an exercise is asking. */
export function prompt(page: Page) {
  return page.getByRole("heading", { level: 2 });
}

export async function expectScreen(page: Page) {
  await expect(page.getByRole("main")).toBeVisible();
}

export async function press(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** The point a fraction of the way across a control, half-way down it. */
export async function pointOn(control: Locator, fraction = 0.5): Promise<[number, number]> {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width * fraction, y + height / 2];
}

/** An exercise ignores taps for a moment after each change. Only the bare mouse needs telling. */
export async function untilTappable(page: Page) {
  await button(page, "Close").hover();
}

export async function drag(control: Locator, from: number, to: number) {
  const { mouse } = control.page();
  await untilTappable(control.page());
  const end = await pointOn(control, to);
  await mouse.move(...(await pointOn(control, from)));
  await mouse.down();
  await mouse.move(...end, { steps: 8 });
  await mouse.up();
}
