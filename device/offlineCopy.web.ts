import { DOWNLOAD_CHANNEL } from "@/constants/offline";

import type { CopyState, OfflineCopy } from "./offlineCopy";
import { Signal } from "./Signal";

// The development server has no service worker, and some private windows allow none.
const workers = __DEV__ ? undefined : navigator.serviceWorker;
const changed = new Signal();
let state: CopyState | undefined = workers && !workers.controller ? 0 : undefined;

/** Only the first download is reported. An update arrives quietly, behind a copy that works. */
function report(next: CopyState): void {
  if (typeof state !== "number" || next === state) return;
  state = next;
  changed.notify();
}

async function download(container: ServiceWorkerContainer): Promise<void> {
  new BroadcastChannel(DOWNLOAD_CHANNEL).addEventListener("message", ({ data }) => report(data));
  const { installing } = await container.register("/service-worker.js");
  installing?.addEventListener(
    "statechange",
    () => installing.state === "redundant" && report("failed")
  );
  await container.ready;
  report("ready");
}

export const offlineCopy: OfflineCopy = {
  getState: () => state,
  subscribe: changed.subscribe,
  start: () => {
    if (workers) download(workers).catch(() => report("failed"));
  },
};
