import { describe, expect, it } from "vitest"

import { CATALOGS } from "./catalogs"
import { LANGUAGES, type Language } from "./languages"

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/

function listMessages(node: object, prefix = ""): [key: string, message: string][] {
  return Object.entries(node).flatMap(([name, value]: [string, string | object]) =>
    typeof value === "string" ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  )
}

function listPlaceholders(message = "") {
  return [...new Set(message.match(/\{+.*?\}+/g))].sort()
}

const englishMessages = new Map(listMessages(CATALOGS.en))

/** Returns the English keys, with each plural key in every plural category of `language`. */
function listExpectedKeys(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  const keys = [...englishMessages.keys()].flatMap(key =>
    pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  )
  return [...new Set(keys)]
}

function getEnglishMessage(key: string) {
  return (
    englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other"))
  )
}

describe.each(LANGUAGES)("the %s catalog", language => {
  const messages = listMessages(CATALOGS[language])

  it("has the English keys in its own plural categories", () => {
    expect(messages.map(([key]) => key).sort()).toEqual(listExpectedKeys(language).sort())
  })

  it("has the placeholders of the English messages", () => {
    const actual = messages.map(([key, message]) => [key, listPlaceholders(message)])

    expect(actual).toEqual(messages.map(([key]) => [key, listPlaceholders(getEnglishMessage(key))]))
  })

  it("has no blank message", () => {
    expect(messages.filter(([, message]) => message.trim() === "")).toEqual([])
  })
})
