import { clientsClaim } from "workbox-core";
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";
import { NavigationRoute, registerRoute } from "workbox-routing";

import { DOWNLOAD_CHANNEL } from "@/constants/offline";

// The web build's service worker. It holds one whole version of the app, and a new one takes over
// only when it is complete and the old one has been closed.

declare const self: { __WB_MANIFEST: PrecacheEntry[] };

const files = self.__WB_MANIFEST;
const pages = new BroadcastChannel(DOWNLOAD_CHANNEL);
let saved = 0;

addPlugins([
  // An audio element seeks by asking for a range of the file.
  new RangeRequestsPlugin(),
  {
    handlerDidRespond: async ({ event }) => {
      if (event.type !== "install") return;
      saved += 1;
      pages.postMessage(Math.floor((100 * saved) / files.length));
    },
  },
]);
precacheAndRoute(files);
registerRoute(new NavigationRoute(createHandlerBoundToURL("/index.html")));
clientsClaim();
