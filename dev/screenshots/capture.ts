import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { chromium } from "@playwright/test";
import { forEachAsync } from "es-toolkit/array";

import { ENGLISH } from "@/constants/strings/english";
import { SPANISH } from "@/constants/strings/spanish";
import { JOURNAL_KEY } from "@/device/pages";
import { encodeRecord } from "@/device/storedFormat";

import { LAUNCH_OPTIONS } from "../chromium";
import { learnerContext } from "../learnerContext";
import { sampleLearner, storedValues } from "../sampleLearners";
import { serveBuild } from "../staticServer";
import { SCENES } from "./scenes";

/** Long enough for a fade or a spring to settle. */
const SETTLE_MILLISECONDS = 500;

const { values: options } = parseArgs({
  options: {
    sizes: { type: "string", default: "320x568,390x844,844x390,820x1180,1440x900" },
    themes: { type: "string", default: "light,dark" },
    languages: { type: "string", default: "en,es" },
    learners: { type: "string", default: "new,tenYears" },
    scenes: { type: "string", default: "." },
    text: { type: "string", default: "100" },
    build: { type: "string", default: "dist" },
  },
});

const SETTINGS = options.sizes
  .split(",")
  .flatMap((size) =>
    options.themes
      .split(",")
      .flatMap((theme) =>
        options.languages
          .split(",")
          .flatMap((language) =>
            options.learners.split(",").map((learner) => ({ size, theme, language, learner }))
          )
      )
  );

async function capture(): Promise<void> {
  const { server, address } = await serveBuild(options.build);
  const fontSize = (16 * Number(options.text)) / 100;
  const browser = await chromium.launch({
    ...LAUNCH_OPTIONS,
    args: [`--blink-settings=defaultFontSize=${fontSize}`],
  });

  async function captureAll(setting: (typeof SETTINGS)[number]): Promise<void> {
    const { size, theme, language, learner } = setting;
    const [width, height] = size.split("x").map(Number);
    const values =
      learner === "weeks" || learner === "tenYears"
        ? await storedValues(sampleLearner(learner, new Date()))
        : {};
    const context = await learnerContext(
      browser,
      address,
      {},
      {
        viewport: { width, height },
        colorScheme: theme === "dark" ? "dark" : "light",
        locale: language,
      }
    );
    const page = await context.newPage();
    const folder = `screenshots/${Object.values(setting).join("-")}-${options.text}`;

    for (const scene of SCENES.filter(({ name }) => name.match(options.scenes))) {
      // Each scene starts from the same learner, whatever the one before it did.
      await page.unrouteAll();
      await page.goto("/manifest.webmanifest");
      await page.evaluate(
        (stored) => {
          localStorage.clear();
          Object.assign(localStorage, stored);
        },
        { ...values, [JOURNAL_KEY]: encodeRecord({ rows: scene.given ?? {} }) }
      );
      await page.goto(scene.address);
      await page.getByRole("heading").first().waitFor();
      await scene.reach?.(page, language === "es" ? SPANISH : ENGLISH);
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await page.evaluate(
        "new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }))"
      );
      await page.screenshot({ path: `${folder}/${scene.name}.png` });
    }
    await context.close();
    console.log(folder);
  }

  await forEachAsync(SETTINGS, captureAll, { concurrency: availableParallelism() });
  await browser.close();
  server.close();
}

void capture();
