import { CATALOGS } from "@/lib/i18n/catalogs"
import { LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n/languages"

import { longPressControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

for (const language of LANGUAGES.filter(code => code !== "en")) {
  const { common, editor, memos, money, reminders } = CATALOGS[language]
  // German has the longest words, and Japanese the widest characters.
  const isMain = language === "de" || language === "ja"

  defineScene(`language ${language}`, { isMain }, async (page, captureScreenshot) => {
    await pressButtons(page, "More", "Settings", /^Language/)
    await pressControl(page, LANGUAGE_NAMES[language], "radio")
    await captureScreenshot(`settings-${language}`)
    await pressControl(page, common.back)
    await captureScreenshot(`more-${language}`)
    await pressControl(page, common.tabs.Habits)
    await captureScreenshot(`habits-${language}`)
    await pressControl(page, common.tabs.Money)
    await captureScreenshot(`money-${language}`)
    await pressControl(page, common.tabs.Memos)
    await pressControl(page, memos.views.calendar, "radio")
    await captureScreenshot(`calendar-${language}`)
    await pressControl(page, /^Fushimi Inari/)
    await captureScreenshot(`editor-${language}`)
    await pressControl(page, money.addAmount)
    await captureScreenshot(`amount-${language}`)
    await pressButtons(page, "5", money.add.expense, editor.addReminder)
    await pressControl(page, reminders.repeats.weekly, "radio")
    await captureScreenshot(`reminder-${language}`)
    await pressButtons(page, reminders.setReminder, common.back)
    await pressControl(page, memos.views.list, "radio")
    await longPressControl(page, /^Weeknight/)
    await captureScreenshot(`selection-${language}`)
  })
}
