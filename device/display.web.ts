import type { Look } from "./display";

/** The browser's font-size setting, which pixel sizes would otherwise ignore. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function applyLook({ theme, background, language }: Look): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme === "system" ? "" : theme;
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", background);
}
