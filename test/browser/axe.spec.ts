import AxeBuilder from "@axe-core/playwright";
import { once } from "es-toolkit/function";

import { ENGLISH } from "@/constants/strings/english";
import { sampleLearner } from "@/dev/sampleLearners";
import { SCENES } from "@/dev/screenshots/scenes";
import { applyChanges } from "@/rules/changes";

import { open, settle, TODAY } from "./support/app";
import { expect, test } from "./support/fixtures";

const learner = once(() => sampleLearner("weeks", new Date(TODAY)));

// Without motion, no colour is measured half-way through a fade.
test.use({ contextOptions: { reducedMotion: "reduce" } });
// The crash is brought about by an empty bundle.
test.use({ expectedProblem: /Requiring unknown module/ });

for (const { name, address, given = {}, reach } of SCENES) {
  for (const colorScheme of ["light", "dark"] as const) {
    test(`axe finds nothing serious in ${name} (${colorScheme})`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await open(page, address, applyChanges(learner(), given));
      await reach?.(page, ENGLISH);
      await settle(page);
      // The app has no frames, so axe need not open a second page to gather their results.
      const axe = new AxeBuilder({ page }).setLegacyMode();
      const { violations } = await axe.options({ resultTypes: ["violations"] }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`)
        );
      expect(findings).toEqual([]);
    });
  }
}
