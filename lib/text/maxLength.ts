import { ValidationError } from "@/lib/errors/validationError"

import { countCharacters } from "./characters"

export function assertMaxLength(fieldName: string, text: string, limit: number): void {
  const characterCount = countCharacters(text)
  if (characterCount > limit) {
    const message = `${fieldName} has ${characterCount} characters; the limit is ${limit}`
    throw new ValidationError("textTooLong", message, { limit })
  }
}
