// expo-sqlite keeps its files in Documents/SQLite, which iCloud Backup would upload.
const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const EXCLUDE_FOLDER = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var backupValues = URLResourceValues()
      backupValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(backupValues)
    } catch {
      NSLog("The database folder could not be excluded from backup: %@", error.localizedDescription)
    }`;

// Throws if the template no longer has the anchor, so that a build cannot go out without it.
const excludeDatabaseFolder = (appDelegate) =>
  CodeGenerator.mergeContents({
    tag: "database-out-of-icloud",
    src: appDelegate,
    newSrc: EXCLUDE_FOLDER,
    anchor: /let delegate = ReactNativeDelegate\(\)/,
    offset: 0,
    comment: "//",
  }).contents;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabaseFolder(mod.modResults.contents);
    return mod;
  });
