// Renders the native map's cluster markers to assets/clusters/. One set serves light and dark.
import { readFileSync } from "node:fs"

import { chromium } from "@playwright/test"

import { findChromium } from "./chromium.mts"
import { COLORS_BY_SCHEME } from "../lib/theme/colors.ts"

const MIN_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 1000]
const SUFFIXES_BY_SCALE = new Map([
  [1, ""],
  [3, "@3x"],
])
const IMAGE_SIZE = 52
const FONT_PATH = "node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"

const { foreground, card } = COLORS_BY_SCHEME.light
const stylesheet = `
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, "base64")}) }
  body { margin: 0; height: 100vh; display: grid; place-items: center }
  div { width: 38px; font: 13px/38px Inter; text-align: center; color: ${card}; background: ${foreground};
    border: 2px solid ${card}; border-radius: 50%; box-shadow: 0 0 0 4px ${foreground}33 }`

function formatMinCount(minCount: number): string {
  if (minCount >= 1000) return `${minCount / 1000}k+`
  return minCount >= 10 ? `${minCount}+` : String(minCount)
}

const browser = await chromium.launch({ executablePath: findChromium() })
for (const [deviceScaleFactor, suffix] of SUFFIXES_BY_SCALE) {
  const viewport = { width: IMAGE_SIZE, height: IMAGE_SIZE }
  const page = await browser.newPage({ viewport, deviceScaleFactor })
  for (const minCount of MIN_COUNTS) {
    await page.setContent(`<style>${stylesheet}</style><div>${formatMinCount(minCount)}</div>`)
    await page.screenshot({
      path: `assets/clusters/${minCount}${suffix}.png`,
      omitBackground: true,
    })
  }
}
await browser.close()
