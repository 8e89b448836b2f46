// Generates the native projects from Expo's own template, in a scratch folder, and reads them.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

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
    /didFinishLaunchingWithOptions[^]+"SQLite"[^]+setResourceValues[^]+startReactNative/,
  );
  // The folder is expo-sqlite's choice, so a change there must not go unnoticed.
  expect(readFileSync("node_modules/expo-sqlite/ios/SQLiteModule.swift", "utf8")).toContain(
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});
