import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { AndroidConfig } from "expo/config-plugins";

const ROOT = path.join(__dirname, "../..");
const INTERNET = "android.permission.INTERNET";

// Media3, which expo-audio plays through, comes from Maven, so its manifest is not in node_modules.
const MEDIA3 = ["android.permission.ACCESS_NETWORK_STATE", "android.permission.WAKE_LOCK"];

type NativeConfig = {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: object; entitlements: object };
};

/** The manifest and the property lists once every config plugin has run. */
function introspect(): NativeConfig {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, command, {
    cwd: ROOT,
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return JSON.parse(output)._internal.modResults;
}

function permissionsIn(manifest: string) {
  const tags = readFileSync(manifest, "utf8").matchAll(/<uses-permission[^>]*:name="([^"]+)"/g);
  return [...tags].map(([, name]) => name);
}

function libraryPermissions() {
  const { packages } = JSON.parse(readFileSync(path.join(ROOT, "package-lock.json"), "utf8"));
  return Object.keys(packages)
    .filter((folder) => folder.startsWith("node_modules/"))
    .flatMap((folder) => [`${folder}/android`, `${folder}/ReactAndroid`])
    .map((folder) => path.join(ROOT, folder, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap(permissionsIn);
}

describe("a release", () => {
  let config: NativeConfig;
  beforeAll(() => {
    config = introspect();
  });

  it("asks for no permission on Android, and removes those of its libraries", () => {
    const { manifest } = config.android.manifest;
    const entries = manifest["uses-permission"].map(({ $: attributes }) => attributes);
    const removed = entries.map((entry) => entry["android:name"]);
    const wanted = [...libraryPermissions(), ...MEDIA3];

    expect(entries.filter((entry) => entry["tools:node"] !== "remove")).toEqual([]);
    expect(wanted).toContain(INTERNET);
    expect(wanted.filter((name) => !removed.includes(name))).toEqual([]);
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  it("has no usage description, background mode or entitlement on iOS", () => {
    const keys = Object.keys(config.ios.infoPlist);

    expect(keys).toContain("CFBundleDisplayName");
    expect(keys.filter((key) => /UsageDescription|BackgroundModes|Bonjour/.test(key))).toEqual([]);
    expect(config.ios.entitlements).toEqual({});
  });
});

it("gives the network to Android's debug builds alone", async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "anden-"));
  const manifests = ["main", "debug", "debugOptimized"].map((variant) =>
    path.join(platformProjectRoot, "app/src", variant, "AndroidManifest.xml")
  );
  try {
    for (const file of manifests) {
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, "<manifest><application/></manifest>");
    }
    const { mods } = require("@/dev/withDebugNetwork")({});
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });

    expect(manifests.map(permissionsIn)).toEqual([[], [INTERNET], [INTERNET]]);
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
});
