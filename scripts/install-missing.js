// Installs the dependencies when any is absent or at the wrong version.
const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const npm = (command, stdio) => spawnSync(`npm ${command}`, { shell: true, stdio }).status ?? 1;

if (npm("ls --depth=0 --include=dev", "ignore") !== 0) {
  // An `npm pack` tarball has no lockfile.
  const install = existsSync("package-lock.json") ? "ci" : "install";
  process.exit(npm(`${install} --include=dev`, "inherit"));
}
