// From Android 12, `allowBackup: false` does not stop the transfer to a new phone. These rules do.
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "data_extraction_rules";
// Excluding the root does not cover the other domains. The database is in `file`.
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const writeRules = async (mod) => {
  const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, `${NAME}.xml`), RULES);
  return mod;
};

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${NAME}`;
    return mod;
  });
