import { readFileSync } from "node:fs";

import { PALETTES } from "@/constants/palette";

import { launchChromium } from "./chromium";

const { light, dark } = PALETTES;
const FONT =
  require.resolve("@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf");

type Picture = {
  path: string;
  size: number;
  ink: string;
  ground?: string;
  scale?: number;
  radius?: number;
};

const ON_ACCENT = { ink: light.card, ground: light.accent };
const PICTURES: Picture[] = [
  { path: "assets/images/icon.png", size: 1024, ...ON_ACCENT },
  // Android may crop all but the middle 61% of an adaptive icon.
  { path: "assets/images/adaptive_icon.png", size: 1024, ink: light.card, scale: 0.62 },
  { path: "assets/images/splash.png", size: 512, ink: light.accent },
  { path: "assets/images/splash_dark.png", size: 512, ink: dark.accent },
  { path: "assets/images/favicon.png", size: 96, ...ON_ACCENT, scale: 1.15, radius: 22 },
  { path: "public/icon_192.png", size: 192, ...ON_ACCENT, scale: 0.85 },
  { path: "public/icon_512.png", size: 512, ...ON_ACCENT, scale: 0.85 },
];

/** The mark: an é standing on the edge of a platform. */
function markup({ ink, ground = "none", scale = 1, radius = 0 }: Picture): string {
  return `<style>
      @font-face { font-family: Mark; src: url(data:font/ttf;base64,${readFileSync(FONT, "base64")}) }
      body { margin: 0 } svg { display: block }
    </style>
    <svg viewBox="-50 -50 100 100">
      <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ground}" />
      <g transform="scale(${scale})" fill="${ink}">
        <text y="22" font-family="Mark" font-size="72" text-anchor="middle">é</text>
        <rect x="-25" y="28" width="50" height="4" rx="2" />
      </g>
    </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(markup(picture));
    await page.screenshot({ path: picture.path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
