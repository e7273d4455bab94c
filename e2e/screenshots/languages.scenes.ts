import type { Page } from "@playwright/test"

import { CATALOGS } from "@/lib/i18n/catalogs"
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "@/lib/i18n/languages"

import { defineScene } from "./scene"
import { getControl, longPressControl, pressButtons, pressControl } from "../preview"

/** The day's net is the last part of the calendar to load. */
const DAY_NET_NAME = /^Saldo |^Solde |の収支：/

async function selectLanguage(page: Page, language: Language) {
  await pressButtons(page, "More", "Settings", /^Language/)
  await pressControl(page, LANGUAGE_NAMES[language], "radio")
}

/** Taps the backdrop above the sheet. */
async function closeSheet(page: Page) {
  await page.mouse.click(2, 2)
}

function defineTabScene(language: Language, isMain: boolean) {
  const { common, editor, memos, reminders } = CATALOGS[language]
  defineScene(`tabs in ${language}`, { isMain }, async (page, captureScreenshot) => {
    await selectLanguage(page, language)
    await captureScreenshot(`settings-${language}`)
    await pressControl(page, common.back)
    await captureScreenshot(`more-${language}`)
    await pressControl(page, common.tabs.Habits)
    await captureScreenshot(`habits-${language}`)
    await pressControl(page, common.tabs.Money)
    await captureScreenshot(`money-${language}`)
    await pressControl(page, common.tabs.Memos)
    await pressControl(page, memos.views.calendar, "radio")
    await getControl(page, DAY_NET_NAME).waitFor()
    await captureScreenshot(`calendar-${language}`)
    await pressButtons(page, /^Fushimi Inari/, editor.addReminder)
    await pressControl(page, reminders.repeats.weekly, "radio")
    await captureScreenshot(`reminder-${language}`)
  })
}

function defineMemoScene(language: Language, isMain: boolean) {
  const { attachments, common, drawing, filter, memos, money, pdf, recorder } = CATALOGS[language]
  defineScene(`memos in ${language}`, { isMain }, async (page, captureScreenshot) => {
    await selectLanguage(page, language)
    await pressButtons(page, common.back, common.tabs.Memos, memos.newMemo)
    await captureScreenshot(`template-picker-${language}`)
    await closeSheet(page)
    await pressControl(page, filter.title)
    await captureScreenshot(`filter-${language}`)
    await closeSheet(page)
    await pressControl(page, /^Fushimi Inari/)
    await captureScreenshot(`editor-${language}`)
    await pressControl(page, money.addAmount)
    await captureScreenshot(`amount-${language}`)
    await pressButtons(page, "5", money.add.expense, recorder.add, recorder.pause)
    await captureScreenshot(`recorder-${language}`)
    await pressButtons(page, common.save, drawing.add)
    await captureScreenshot(`drawing-${language}`)
    await pressControl(page, common.close)
    await getControl(page, new RegExp(`^${attachments.kinds.image}.*1`)).click()
    await captureScreenshot(`viewer-${language}`)
    await pressButtons(page, common.close, common.back)
    await longPressControl(page, /^Weeknight/)
    await captureScreenshot(`selection-${language}`)
    await pressControl(page, pdf.shortName)
    await captureScreenshot(`pdf-builder-${language}`)
  })
}

for (const language of LANGUAGES.filter(code => code !== "en")) {
  // German has the longest words, and Japanese the widest characters.
  const isMain = language === "de" || language === "ja"
  defineTabScene(language, isMain)
  defineMemoScene(language, isMain)
}
