import { defineConfig } from "@playwright/test";
import which from "which";

import { DEMO_TIME } from "./e2e/screens/demoTime";

const port = Number(process.env.FAUNADAY_E2E_PORT ?? 8100);

function findChromium(): string {
  // The headless shell opens a context in about half the time, because it has no browser interface.
  const commands = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error(`PATH must contain one of: ${commands.join(", ")}`);
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  // While a test waits for a frame or a poll, `npm test` runs the other suites on its core.
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes on its retry as flaky, and such a test must be fixed.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // The device, the server (below) and the test location (Europe/Rome) are in three time zones.
    timezoneId: "America/Los_Angeles",
    // Every test starts with an empty profile, and would download the whole build twice.
    serviceWorkers: "block",
    // A click waits for its target to stop moving. A spec about motion overrides this.
    reducedMotion: "reduce",
    // The server would otherwise compress the bundle again for each test.
    extraHTTPHeaders: { "Accept-Encoding": "identity" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `server/.venv/bin/python -m dev.server --in-memory --port ${port} --web-app-directory apps/mobile/dist/web`,
    env: {
      PYTHONPATH: "server",
      TZ: "Pacific/Auckland",
      FAUNADAY_DEMO_TIME: DEMO_TIME,
      FAUNADAY_FIRST_SYNC_HISTORY_COUNT: "20",
    },
    url: `http://localhost:${port}/health`,
    // It seeds the demo data first.
    timeout: 180_000,
  },
});
