const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const DEBUG_VARIANTS = ["debug", "debugOptimized"];

/**
 * The main Android manifest blocks INTERNET, but a debug build needs it to reach the bundler.
 * The debug manifests outrank the main one and are never part of a release.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const root = project.modRequest.platformProjectRoot;
      for (const variant of DEBUG_VARIANTS) {
        const file = path.join(root, "app/src", variant, "AndroidManifest.xml");
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return project;
    },
  ]);
