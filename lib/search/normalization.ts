import { takeCharacters } from "@/lib/text/characters"

/** Characters that have no Unicode decomposition but that people search by a plainer spelling. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
}

const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g")
/** Accents, variation selectors, and the invisible break and direction marks of copied text. */
const IGNORED_PATTERN =
  /[\u0300-\u036f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]|\ufe0e|\ufe0f/g
/** Control characters, lone surrogates, and the whitespace that NFKD does not turn into a space. */
const SEPARATOR_PATTERN = /[\p{Cc}\p{Cs}\u1680\u2028\u2029\ufeff]/gu
const MAX_LOOKUP_TERM_COUNT = 8
const MAX_LOOKUP_TERM_LENGTH = 100

/** Removes differences of case, accents and width. Kana voicing and Hangul syllables survive. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_PATTERN, "")
    .replace(REPLACEABLE_PATTERN, character => REPLACEMENTS[character] ?? character)
    .normalize("NFC")
}

/** Leaves the space as the only separator, so that SQLite and JavaScript find the same words. */
export function normalizeSeparators(normalizedText: string): string {
  return normalizedText.replace(SEPARATOR_PATTERN, " ")
}

/** Splits `query` into distinct normalized terms, all of which a memo must contain. */
export function parseSearchTerms(query: string): string[] {
  const terms = normalizeSeparators(normalizeSearchText(query)).split(" ")
  return [...new Set(terms)].filter(term => term !== "")
}

/** Returns the starts of the longest `terms`. They narrow a pasted query at a bounded cost. */
export function selectLookupTerms(terms: string[]): string[] {
  return [...terms]
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_LOOKUP_TERM_COUNT)
    .map(term => takeCharacters(term, MAX_LOOKUP_TERM_LENGTH))
}

/** Applies the rules of search to a text in memory, such as a name in a picker. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text)
  return parseSearchTerms(query).every(term => normalizedText.includes(term))
}
