import { expect, it } from "vitest"

import { createEventTime } from "@/lib/dates/eventTime"
import { GERMANY_LOCALE } from "@/test/fakes/coreServices"

import { resolveAppLocale } from "./appLocale"
import { createFormatter } from "./createFormatter"
import { createI18n } from "./i18n"

const TOKYO_MORNING = createEventTime(Date.parse("2027-04-14T08:05+09:00"), 540)

it.each([
  ["de", undefined, "Heute, 08:05"],
  ["ja", undefined, "今日 08:05"],
  ["ja", "medium", "2027年4月14日 08:05"],
] as const)("formats a recorded time in %s with dateStyle %s", (language, dateStyle, expected) => {
  const appLocale = resolveAppLocale(language, GERMANY_LOCALE)
  const formatter = createFormatter(appLocale, "2027-04-14", createI18n().getFixedT(language))

  expect(formatter.formatDateAndTime(TOKYO_MORNING, dateStyle)).toBe(expected)
})
