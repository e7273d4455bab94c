import type { z } from "zod"

import { ValidationError } from "@/lib/errors/validationError"

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new ValidationError("importJsonInvalid", `text is not JSON: ${String(error)}`)
  }
}

export function parseRecord<Output>(schema: z.ZodType<Output>, record: unknown): Output {
  const result = schema.safeParse(record)
  if (result.success) return result.data
  const field = result.error.issues[0]?.path[0]
  const code = field === undefined ? "importFormatUnknown" : "importFieldInvalid"
  throw new ValidationError(code, result.error.message, { field: String(field) })
}
