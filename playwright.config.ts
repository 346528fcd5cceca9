import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./dev/chromium";

/** Runs against dist/, which `npm run build:web` makes. */
export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, because only a failing test waits this long and a busy machine must not fail one.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    screenshot: "only-on-failure",
  },
});
