const { launchOptions, PHONE } = require("./tests/browser/chromium");

const port = process.env.WEB_TEST_PORT ?? 4173;

module.exports = {
  testDir: "tests/browser",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, baseURL: `http://127.0.0.1:${port}`, actionTimeout: 20_000 },
  webServer: { command: `node tests/browser/serve.js ${port}`, url: `http://127.0.0.1:${port}` },
};
