import { expect, it } from "vitest"

import { CATALOGS } from "@/lib/i18n/catalogs"
import { createI18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"

import { findStarterCategoryId, listCategorySuggestions } from "./categories"

const t = createI18n().getFixedT("de")

it.each(LANGUAGES)("finds each starter category by its name in %s", language => {
  const namesById = CATALOGS[language].money.categories

  expect(Object.values(namesById).map(findStarterCategoryId)).toEqual(Object.keys(namesById))
})

it("omits a starter category that is in use under its name in another language", () => {
  expect(listCategorySuggestions(["salary"], "income", t)).toEqual([
    "salary",
    "Honorar",
    "Geschenk",
    "Erstattung",
  ])
})

it("keeps both names of a starter category when both are in use", () => {
  expect(listCategorySuggestions(["Salary", "Gehalt"], "income", t).slice(0, 2)).toEqual([
    "Salary",
    "Gehalt",
  ])
})
