// Generates the native projects from Expo's own template, in a scratch folder, and reads them.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createI18n } from "../../locales";

const project = mkdtempSync(path.join(tmpdir(), "release-native-"));
const read = (file) => readFileSync(path.join(project, file), "utf8");
const permissionsOf = (variant) =>
  read(`android/app/src/${variant}/AndroidManifest.xml`).match(/<uses-permission[^>]*>/g);

beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(name, path.join(project, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  const template = path.resolve("node_modules/expo/template.tgz");
  const prebuild = [
    path.resolve("scripts/expo.js"),
    "prebuild",
    "--no-install",
    "--template",
    template,
  ];
  execFileSync(process.execPath, prebuild, { cwd: project, env: { ...process.env, CI: "1" } });
});
afterAll(() => rmSync(project, { recursive: true }));

test("Android's backup is off", () => {
  expect(read("android/app/src/main/AndroidManifest.xml")).toContain('android:allowBackup="false"');
});

test("Android copies none of the app's folders to the cloud or to a new phone", () => {
  expect(read("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
  const rules = read("android/app/src/main/res/xml/data_extraction_rules.xml");
  for (const way of ["cloud-backup", "device-transfer"]) {
    const [, inside] = rules.split(way);
    expect(inside.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g)).toEqual([
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  }
});

test("a release build asks for no permission, and only debug builds get INTERNET", () => {
  const main = permissionsOf("main");
  expect(main.join()).toContain("android.permission.INTERNET");
  expect(main.filter((entry) => !entry.includes('tools:node="remove"'))).toEqual([]);
  for (const variant of ["debug", "debugOptimized"]) {
    expect(permissionsOf(variant)).toContainEqual(
      expect.stringMatching(/INTERNET" tools:node="replace"/),
    );
  }
});

test("iOS asks for no permission", () => {
  expect(read("ios/ReleaseChecklist/Info.plist")).not.toMatch(/UsageDescription/);
});

test("iOS excludes the database folder from backup, once, before the app starts", () => {
  const source = read("ios/ReleaseChecklist/AppDelegate.swift");
  expect(source.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
  expect(source).toMatch(
    /didFinishLaunchingWithOptions[^]+"SQLite"[^]+setResourceValues[^]+ExpoReactNativeFactory\(/,
  );
  // The folder is expo-sqlite's choice, so a change there must not go unnoticed.
  expect(readFileSync("node_modules/expo-sqlite/ios/SQLiteModule.swift", "utf8")).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});

test("iOS starts through a scene, as its newest SDK demands", () => {
  expect(read("ios/ReleaseChecklist/Info.plist")).toMatch(
    /UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/,
  );
  expect(read("ios/ReleaseChecklist/AppDelegate.swift")).toContain(
    "ExpoReactNativeFactoryProvider",
  );
});

test("both apps stay light on a dark phone", () => {
  expect(read("android/app/src/main/res/values/styles.xml")).toContain(
    '<style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">',
  );
  expect(read("android/app/src/main/java/app/releasechecklist/manager/MainApplication.kt")).toMatch(
    /super\.onCreate\(\)[^}]+setDefaultNightMode\(.*MODE_NIGHT_NO\)/,
  );
  expect(read("ios/ReleaseChecklist/Info.plist")).toMatch(
    /UIUserInterfaceStyle<\/key>\s*<string>Light/,
  );
});

test("both home screens show the app's Japanese name", () => {
  const name = createI18n("ja").t("app.name");
  expect(read("android/app/src/main/res/values-b+ja/strings.xml")).toContain(
    `<string name="app_name">"${name}"`,
  );
  expect(read("ios/ReleaseChecklist/Supporting/ja.lproj/InfoPlist.strings")).toContain(
    `CFBundleDisplayName = "${name}";`,
  );
});

test("Android's predictive back, which would bypass dialogs and changed forms, is off", () => {
  expect(read("android/app/src/main/AndroidManifest.xml")).toContain(
    'android:enableOnBackInvokedCallback="false"',
  );
});
