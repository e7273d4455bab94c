import { CATALOGS } from "@/lib/i18n/catalogs"
import { LANGUAGE_NAMES } from "@/lib/i18n/languages"

import { defineScene } from "./scene"
import { scrollToHeading } from "./viewSteps"
import { pressButtons, pressControl } from "../preview"

for (const language of ["de", "ja"] as const) {
  const { backup, common, exporting, habits, importing, statistics } = CATALOGS[language]

  defineScene(`data screens in ${language}`, { isMain: true }, async (page, captureScreenshot) => {
    await pressButtons(page, "More", "Settings", /^Language/)
    await pressControl(page, LANGUAGE_NAMES[language], "radio")
    await pressButtons(page, common.back, new RegExp(`^${backup.title}`))
    await captureScreenshot(`backup-${language}`)
    await pressButtons(page, common.back, importing.title)
    await captureScreenshot(`import-${language}`)
    await pressButtons(page, common.back, exporting.title)
    await captureScreenshot(`export-${language}`)
    await pressButtons(page, common.back, common.tabs.Money)
    await pressControl(page, new RegExp(`^${statistics.budgets.allSpending}`))
    await captureScreenshot(`budgets-${language}`)
    await pressButtons(page, common.back, common.tabs.Habits, /^Morning stretch/)
    await scrollToHeading(page, habits.habit)
    await captureScreenshot(`habit-${language}`)
  })
}
