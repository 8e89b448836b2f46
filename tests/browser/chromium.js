const { existsSync } = require("node:fs");
const path = require("node:path");

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const findChromium = () => {
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
};

exports.launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-quic", "--disable-background-networking"],
};
exports.PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-US" };
