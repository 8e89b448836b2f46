import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const folder = mkdtempSync(path.join(tmpdir(), "release-db-"));
afterAll(() => rmSync(folder, { recursive: true }));

let made = 0;
export const scratchFile = () => path.join(folder, `${(made += 1)}.db`);

export const fixtureText = (name) => readFileSync(path.resolve("tests/fixtures", name), "utf8");

export const copyOfFixture = (name) => {
  const copy = scratchFile();
  copyFileSync(path.resolve("tests/fixtures", name), copy);
  return copy;
};
