import { defineConfig } from "@playwright/test"

import { findChromium } from "./scripts/chromium.mts"

// PREVIEW_URL points the tests at a running `npm run dev` instead of the export in dev/dist.
const { PREVIEW_URL, PREVIEW_PORT = "4173" }: Partial<Record<string, string>> = process.env
const baseURL = PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`

const PHONE_VIEWPORT = { width: 390, height: 844 }
const EXTRA_VIEWPORTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  "large-text": PHONE_VIEWPORT,
}

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots-phone", testMatch: "*.scenes.ts", use: { deviceScaleFactor: 2 } },
    ...Object.entries(EXTRA_VIEWPORTS).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testMatch: "*.scenes.ts",
      grep: /@main/,
      use: { viewport },
    })),
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `vite preview --outDir dev/dist --port ${PREVIEW_PORT} --strictPort`,
        url: baseURL,
      },
})
