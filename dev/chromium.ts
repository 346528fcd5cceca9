import { type Browser, chromium, type LaunchOptions } from "@playwright/test";
import which from "which";

/** CHROMIUM_PATH, else the Chromium on PATH, else the one that Playwright installed. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true }) ?? undefined,
};

export function launchChromium(): Promise<Browser> {
  return chromium.launch(LAUNCH_OPTIONS);
}
