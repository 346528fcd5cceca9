import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import handler from "serve-handler";

export type StaticServer = { server: Server; address: string };

/** Serves a web build as a host must: with ranges, and with the app at every unknown path. */
export async function serveBuild(folder: string, port = 0): Promise<StaticServer> {
  const options = { public: folder, rewrites: [{ source: "**", destination: "/index.html" }] };
  const server = createServer((request, response) => handler(request, response, options));
  await once(server.listen(port, "127.0.0.1"), "listening");
  return { server, address: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
