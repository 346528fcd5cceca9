import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";

/** A fresh browser profile whose storage at `origin` holds `values`, and that downloads no offline copy. */
export async function learnerContext(
  browser: Browser,
  origin: string,
  values: Record<string, string>,
  options: BrowserContextOptions
): Promise<BrowserContext> {
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  await context.addInitScript("delete Navigator.prototype.serviceWorker");
  return context;
}
