import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { launchOptions } from "./tests/browser/support/chromium";

export default defineConfig({
  testDir: "tests/browser",
  outputDir: ".scratch/browser-tests",
  globalSetup: "./tests/browser/support/global-setup.ts",
  reporter: "list",
  fullyParallel: true,
  // A browser keeps about two cores busy.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 40_000,
    screenshot: "only-on-failure",
  },
});
