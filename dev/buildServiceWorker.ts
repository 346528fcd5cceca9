import { build } from "esbuild";
import { getManifest } from "workbox-build";

async function buildServiceWorker(): Promise<void> {
  const { manifestEntries, count, size, warnings } = await getManifest({
    globDirectory: "dist",
    globPatterns: ["**/*.{html,js,css,ttf,png,ico,mp3,webmanifest}"],
    // The fonts are exported under assets/node_modules, which Workbox skips by default.
    globIgnores: ["service-worker.js"],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));

  await build({
    entryPoints: ["device/serviceWorker.ts"],
    outfile: "dist/service-worker.js",
    bundle: true,
    minify: true,
    define: { "self.__WB_MANIFEST": JSON.stringify(manifestEntries) },
  });
  console.log(`The service worker saves ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

void buildServiceWorker();
