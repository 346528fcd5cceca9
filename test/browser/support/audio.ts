import { expect, type Page } from "@playwright/test";

type Tracked = { clip: string; element: HTMLAudioElement; startedAt?: number; sounded?: boolean };

declare global {
  interface Window {
    audioElements: Tracked[];
  }
}

/** Runs in the page. The app's audio elements are never attached, so no locator can find them. */
export function trackAudioElements() {
  window.audioElements = [];
  window.Audio = new Proxy(Audio, {
    construct(Original, [source]) {
      const element = new Original(source);
      const entry: Tracked = { clip: /\/audio\/([^.]+)/.exec(source)[1], element };
      element.addEventListener("loadedmetadata", () => (entry.startedAt = element.currentTime));
      element.addEventListener("playing", () => (entry.sounded = true));
      window.audioElements.push(entry);
      return element;
    },
  });
}

/** The audio elements that still hold a file. */
export function livePlayers(page: Page) {
  return page.evaluate(() =>
    window.audioElements
      .filter(({ element }) => element.hasAttribute("src"))
      .map(({ clip, element, startedAt, sounded }) => ({
        clip,
        paused: element.paused,
        sounding: sounded && !element.paused,
        rate: element.playbackRate,
        keepsPitch: element.preservesPitch,
        position: element.currentTime,
        startedAt,
      }))
  );
}

export async function player(page: Page) {
  return (await livePlayers(page)).at(-1);
}

export async function position(page: Page) {
  return (await player(page))?.position ?? NaN;
}

/** Every clip that the browser decoded and began to play since the page loaded, in order. */
export function clipsHeard(page: Page) {
  return page.evaluate(() =>
    window.audioElements.filter(({ sounded }) => sounded).map(({ clip }) => clip)
  );
}

export async function expectSounding(page: Page, clip: string) {
  await expect.poll(() => livePlayers(page)).toMatchObject([{ clip, sounding: true }]);
}
