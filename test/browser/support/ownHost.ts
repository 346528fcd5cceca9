import { createHash } from "node:crypto";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, type Page } from "@playwright/test";

import { serveBuild } from "@/dev/staticServer";

import { stopServer, test as base } from "./fixtures";
import { text } from "./screen";

const DOWNLOAD_TIMEOUT = 600_000;

type Host = { address: string; stop: () => void; publish: (release: string) => Promise<void> };

/** Changes the page, and its revision in the service worker, as a new build would. */
async function publish(folder: string, release: string) {
  const revision = (content: string) => createHash("md5").update(content).digest("hex");
  const [page, worker] = ["index.html", "service-worker.js"].map((name) => join(folder, name));
  const before = await readFile(page, "utf8");
  const after = before.replace("<html", `<html data-release="${release}"`);
  await writeFile(page, after);
  await writeFile(
    worker,
    (await readFile(worker, "utf8")).replace(revision(before), revision(after))
  );
}

/** A test with the service worker on, and a copy of the site that it can stop or update. */
export const test = base.extend<{ host: Host }>({
  offlineCopy: true,
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  host: async ({}, provide, testInfo) => {
    testInfo.setTimeout(testInfo.timeout + DOWNLOAD_TIMEOUT);
    const folder = await mkdtemp(join(tmpdir(), "anden-"));
    await cp("dist", folder, { recursive: true });
    const site = await serveBuild(folder);
    const stop = () => stopServer(site);
    await provide({ address: site.address, stop, publish: (release) => publish(folder, release) });
    stop();
    await rm(folder, { recursive: true });
  },
  baseURL: ({ host }, provide) => provide(host.address),
});

export async function expectOfflineCopy(page: Page) {
  await expect(text(page, "Andén now works offline")).toBeVisible({ timeout: DOWNLOAD_TIMEOUT });
}
