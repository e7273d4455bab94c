import type { Catalog } from "@/lib/i18n/locales/en"

export type ErrorCode = keyof Catalog["errors"]

/** An expected failure. `code` selects the user's message, and `values` fill its placeholders. */
export class ValidationError extends Error {
  override name = "ValidationError"
  readonly code: ErrorCode
  readonly values: Record<string, string | number>

  constructor(code: ErrorCode, message: string, values: Record<string, string | number> = {}) {
    super(message)
    this.code = code
    this.values = values
  }
}
