import { expect, it } from "vitest"

import { createI18n } from "@/lib/i18n/i18n"

import { getErrorMessage } from "./errorMessage"
import { ValidationError } from "./validationError"

const { t } = createI18n()

it.each(["R&D <b>", "{{limit}}", "$t(common.back)"])("shows the user's text %j literally", name => {
  const error = new ValidationError("tagNameDuplicate", "duplicate name", { name })

  expect(getErrorMessage(error, t)).toContain(`“${name}”`)
})

it("names a full disk behind a wrapped error", () => {
  const error = new Error("Failed query", { cause: new Error("database or disk is full") })

  expect(getErrorMessage(error, t)).toContain("storage is full")
})
