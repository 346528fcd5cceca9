import { test as base, expect } from "@playwright/test";

import { serveBuild, type StaticServer } from "@/dev/staticServer";

import { trackAudioElements } from "./audio";

type Fixtures = {
  /** Lets the service worker download the whole course. */
  offlineCopy: boolean;
  /** What the browser may log about a fault that the test causes on purpose. */
  expectedProblem: RegExp | undefined;
  preparedPages: void;
  noProblems: void;
};

function withoutServiceWorker() {
  Reflect.deleteProperty(Navigator.prototype, "serviceWorker");
}

/** Every run deals the same questions, and every reload different ones. */
function seedRandomness() {
  sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
  let state = 1963 * sessionStorage.loads;
  Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function stopServer({ server }: StaticServer) {
  server.close();
  server.closeAllConnections();
}

export const test = base.extend<Fixtures, { build: StaticServer }>({
  offlineCopy: [false, { option: true }],
  expectedProblem: [undefined, { option: true }],

  build: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const build = await serveBuild("dist");
      await provide(build);
      stopServer(build);
    },
    { scope: "worker" },
  ],

  baseURL: ({ build }, provide) => provide(build.address),

  preparedPages: [
    async ({ context, offlineCopy }, provide) => {
      const scripts = [trackAudioElements, seedRandomness];
      if (!offlineCopy) scripts.push(withoutServiceWorker);
      for (const script of scripts) {
        // A blank page has no storage to reach.
        await context.addInitScript(`if (location.host) (${script})()`);
      }
      await provide();
    },
    { auto: true },
  ],

  noProblems: [
    async ({ context, baseURL, expectedProblem }, provide) => {
      const problems: string[] = [];
      context.on("console", (message) => {
        if (["error", "warning"].includes(message.type()))
          problems.push(`Console ${message.type()} at ${message.page()?.url()}: ${message.text()}`);
      });
      context.on("weberror", (failure) => {
        problems.push(`Page error: ${failure.error().stack || failure.error().message}`);
      });
      context.on("request", (request) => {
        if (new URL(request.url()).origin !== baseURL) problems.push(`Request: ${request.url()}`);
      });
      await provide();
      expect(problems.filter((problem) => !expectedProblem?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
