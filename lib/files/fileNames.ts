import { takeCharacters } from "@/lib/text/characters"

/** At 4 bytes a character, this leaves room for a prefix and an extension within 255 bytes. */
const MAX_BASE_NAME_LENGTH = 56
const FALLBACK_BASE_NAME = "Sheaf"

/** Returns `title` as a visible file name, without an extension or a reserved character. */
export function createSafeFileName(title: string): string {
  const name = title.replace(/[\p{Cc}\s/\\:*?"<>|]+/gu, " ").replace(/^[ .]+/, "")
  return takeCharacters(name, MAX_BASE_NAME_LENGTH).replace(/[ .]+$/, "") || FALLBACK_BASE_NAME
}
