import { readdirSync } from "node:fs";
import path from "node:path";
// Their hooks must stand outside every group.
import "./app";
import "./fixtures";

// Jest loads the whole app anew for each test file, which takes seconds. So the files of a folder
// run as one, each as a group under its name.
export const describeFolder = (folder) => {
  const root = path.resolve("tests", folder);
  for (const file of readdirSync(root)) {
    describe(path.basename(file, ".test.js"), () => void require(path.join(root, file)));
  }
};
