import { expect, it } from "vitest"

import { US_LOCALE } from "@/test/fakes/coreServices"

import { resolveAppLocale } from "./appLocale"

it.each([
  [null, ["fr", "de"], "fr-US"],
  [null, ["ca", "es"], "es-US"],
  [null, ["pt"], "en-US"],
  ["ja", ["de"], "ja-US"],
  ["ko", ["de"], "de-US"],
])("resolves the setting %s and the phone's %j to %s", (setting, languageCodes, expected) => {
  expect(resolveAppLocale(setting, { ...US_LOCALE, languageCodes }).locale).toBe(expected)
})

it("omits a missing region", () => {
  expect(resolveAppLocale("de", { ...US_LOCALE, regionCode: null }).locale).toBe("de")
})
