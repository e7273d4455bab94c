// Renders the PNG icons in assets/ from assets/icon.svg.
import { readFileSync } from "node:fs"

import { chromium } from "@playwright/test"

import { findChromium } from "./chromium.mts"

const WITHOUT_BACKGROUND = "svg > path { display: none }"
// Android crops an adaptive icon to its central two thirds.
const WITHIN_SAFE_ZONE = "svg { scale: 0.7 }"
// Android uses only the alpha channel of these icons, so the dark outlines become gaps.
const AS_SILHOUETTE = "rect { fill: white } g { stroke: black; filter: url(#silhouette) }"
const SILHOUETTE_FILTER = `<svg style="position: absolute"><filter id="silhouette">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 0 0" /></filter></svg>`

const ICONS = [
  { name: "icon", size: 1024, styles: [] },
  { name: "splash-icon", size: 512, styles: ["svg { border-radius: 25% }"] },
  { name: "adaptive-icon", size: 1024, styles: [WITHOUT_BACKGROUND, WITHIN_SAFE_ZONE] },
  {
    name: "monochrome-icon",
    size: 1024,
    styles: [WITHOUT_BACKGROUND, WITHIN_SAFE_ZONE, AS_SILHOUETTE],
  },
  {
    name: "notification-icon",
    size: 96,
    styles: [WITHOUT_BACKGROUND, AS_SILHOUETTE, "svg { scale: 1.35 }"],
  },
]

const artwork = readFileSync("assets/icon.svg", "utf8")
const browser = await chromium.launch({ executablePath: findChromium() })
for (const { name, size, styles } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  const stylesheet = ["body { margin: 0; overflow: hidden }", ...styles].join("\n")
  await page.setContent(`<style>${stylesheet}</style>${artwork}${SILHOUETTE_FILTER}`)
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true })
}
await browser.close()
