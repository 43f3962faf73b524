import { defineConfig } from "@playwright/test";
import which from "which";

// Workers load this file again and inherit the variable. Concurrent runs get different values.
process.env.E2E_RUN_DIRECTORY ??= `${__dirname}/out/e2e/${process.pid}`;

export default defineConfig({
  globalSetup: "./e2e/support/global-setup.ts",
  outputDir: `${process.env.E2E_RUN_DIRECTORY}/results`,
  workers: 1,
  reporter: "list",
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    permissions: ["clipboard-write", "local-network-access"],
    launchOptions: {
      executablePath: which.sync("chromium"),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-domain-reliability",
        "--disable-sync",
        "--no-pings",
        "--no-proxy-server",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.shots.ts",
      use: { deviceScaleFactor: 2 },
    },
  ],
});
