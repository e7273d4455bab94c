import { isMap, parseDocument, stringify } from "yaml"
import type { z } from "zod"

const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n((?:[^\n]*\n)*?)(?:---|\.\.\.)[ \t]*(?:\n|$)/

export interface FrontMatter {
  body: string
  /** Returns and removes the first of `keys` whose value satisfies `schema`. */
  takeField: <Value>(keys: string[], schema: z.ZodType<Value>) => Value | undefined
  /** Returns the fields that were not taken as YAML, so that none of them is lost. */
  formatRemainingFields: () => string
}

function parseFields(yamlText: string): [string, unknown][] | undefined {
  // The failsafe schema keeps 1.10 and 007 as they are written.
  const yamlDocument = parseDocument(yamlText, {
    schema: "failsafe",
    customTags: ["null"],
    logLevel: "error",
  })
  if (yamlDocument.errors.length > 0 || !isMap(yamlDocument.contents)) {
    return yamlText.trim() === "" ? [] : undefined
  }
  try {
    return Object.entries(yamlDocument.toJS() as object)
  } catch {
    // Text such as *word* is an alias without an anchor, which only fails here.
    return undefined
  }
}

/** Front matter that is not a YAML mapping stays part of `body`. */
export function splitFrontMatter(text: string): FrontMatter {
  const [block = "", yamlText] = FRONT_MATTER_PATTERN.exec(text) ?? []
  const entries = yamlText === undefined ? undefined : parseFields(yamlText)
  const fields = new Map(entries?.filter(([, value]) => value !== null))
  const writtenKeys = new Map(
    [...fields.keys()].map(key => [key.toLowerCase().replace(/[ _-]/g, ""), key]),
  )

  return {
    body: entries ? text.slice(block.length) : text,
    takeField: (keys, schema) => {
      for (const key of keys.flatMap(candidate => writtenKeys.get(candidate) ?? [])) {
        const result = schema.safeParse(fields.get(key))
        if (!result.success) continue
        fields.delete(key)
        return result.data
      }
      return undefined
    },
    formatRemainingFields: () =>
      fields.size > 0
        ? stringify(fields, { schema: "failsafe", customTags: ["null"], lineWidth: 0 }).trimEnd()
        : "",
  }
}
