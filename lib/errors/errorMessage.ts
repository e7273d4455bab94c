import type { TFunction } from "i18next"

import { ValidationError } from "./validationError"

const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i

/** Returns the innermost cause. Drizzle's wrapper quotes the bound parameters, which are memo text. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error
}

/** Turns any error into the words that the user sees. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (error instanceof ValidationError) {
    // The placeholders differ per code, so the types of `t` cannot check them here.
    const translateKey = t as (key: string, values: object) => string
    return translateKey(`errors.${error.code}`, error.values)
  }
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(getRootCause(error)))
  return t(isStorageFull ? "errors.storageFull" : "errors.unexpected")
}
