// Installs the dependencies when any is absent or at the wrong version, and patches them.
const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");

const npm = (command, stdio) => spawnSync(`npm ${command}`, { shell: true, stdio }).status ?? 1;

if (npm("ls --depth=0 --include=dev", "ignore") !== 0) {
  // An `npm pack` tarball has no lockfile.
  const install = existsSync("package-lock.json") ? "ci" : "install";
  const status = npm(`${install} --include=dev`, "inherit");
  if (status !== 0) process.exit(status);
}

// An install may have skipped its scripts, or be older than a patch. Patching twice does no harm.
process.exit(npm("run --silent postinstall", "inherit"));
