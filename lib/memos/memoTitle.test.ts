import { expect, it } from "vitest"

import { createI18n } from "@/lib/i18n/i18n"

import { getDisplayTitle } from "./memoTitle"

it.each([
  [{ title: "Title", contentExcerpt: "Line" }, "Title"],
  [{ title: " ", contentExcerpt: "First line\nSecond line", firstCategory: "Food" }, "First line"],
  [{ title: "", contentExcerpt: "", firstCategory: "Food" }, "Food"],
  [{ title: "", contentExcerpt: "", firstCategory: "" }, "Income/Expense"],
])("titles %j as %j", (memo, expected) => {
  expect(getDisplayTitle({ ...memo, template: "finance" }, createI18n().t)).toBe(expected)
})
