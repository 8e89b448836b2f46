// app.json blocks INTERNET for every build. A debug build needs it back to reach Metro, and only
// the debug manifests get it, so that no setting can leave it in a release.
const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const INTERNET = "android.permission.INTERNET";
const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const allowInternet = async (file) => {
  const xml = await readAndroidManifestAsync(file);
  const others = (xml.manifest["uses-permission"] ?? []).filter(
    (permission) => permission.$["android:name"] !== INTERNET,
  );
  xml.manifest["uses-permission"] = [
    ...others,
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await writeAndroidManifestAsync(file, xml);
};

module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, "app", "src");
      for (const variant of ["debug", "debugOptimized"]) {
        await allowInternet(path.join(sources, variant, "AndroidManifest.xml"));
      }
      return mod;
    },
  ]);
