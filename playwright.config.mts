import { defineConfig } from "@playwright/test"
import { getChromiumOptions } from "./dev/chromium.ts"

export default defineConfig({
  globalSetup: "./test/browser/setup.ts",
  fullyParallel: true,
  workers: 2,
  // A test that passes only on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "test/flows" },
    { name: "screens", testDir: "test/screens" },
  ],
})
