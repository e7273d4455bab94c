import AxeBuilder from "@axe-core/playwright"
import { expect, test, type Page } from "@playwright/test"

import { openPreview, type Dataset } from "../preview"

/** Wednesday, April 14, 2027, 9:41 in the configured time zone. */
const SCENE_TIME = "2027-04-14T09:41:00-07:00"
const ANIMATION_SETTLE_MS = 500

interface SceneOptions {
  dataset?: Dataset
  /** Also captures the scene on a small phone, in landscape, on a tablet and at 200% text. */
  isMain?: boolean
}

export type CaptureScreenshot = (name: string) => Promise<void>

async function expectNoSeriousAxeViolation(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // These rules concern a browser's Tab key, which a phone's screen reader does not use.
    .disableRules(["aria-hidden-focus", "scrollable-region-focusable"])
    .setLegacyMode()
    .analyze()
  const findings = violations
    .filter(violation => violation.impact === "serious" || violation.impact === "critical")
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html}`))
  expect.soft(findings, name).toEqual([])
}

/** Defines a path through the app. On the phone, a capture adds a dark image and an axe check. */
export function defineScene(
  title: string,
  { dataset, isMain }: SceneOptions,
  runSteps: (page: Page, captureScreenshot: CaptureScreenshot) => Promise<void>,
) {
  test(title, { tag: isMain ? "@main" : [] }, async ({ page }, { project }) => {
    const deviceName = project.name.replace("screenshots-", "")
    const isPhone = deviceName === "phone"
    test.slow()
    await page.emulateMedia({ reducedMotion: "reduce" })
    await page.clock.setSystemTime(SCENE_TIME)
    await openPreview(page, dataset, deviceName === "large-text" ? 2 : undefined)

    async function writeImage(name: string, colorScheme: "dark" | "light") {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(ANIMATION_SETTLE_MS)
      await page.screenshot({ path: `screenshots/${deviceName}/${name}-${colorScheme}.png` })
    }

    await runSteps(page, async name => {
      if (isPhone) await writeImage(name, "dark")
      await writeImage(name, "light")
      if (isPhone) await expectNoSeriousAxeViolation(page, name)
    })
  })
}
