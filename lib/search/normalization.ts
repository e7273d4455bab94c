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
const ACCENT_OR_VARIATION_SELECTOR_PATTERN = /[\u0300-\u036f]|\ufe0e|\ufe0f/g
/** Control characters, lone surrogates, and the whitespace that NFKD does not turn into a space. */
const SEPARATOR_PATTERN = /[\p{Cc}\p{Cs}\u1680\u2028\u2029\ufeff]/gu

/** Removes differences of case, accents and width. Kana voicing and Hangul syllables survive. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_OR_VARIATION_SELECTOR_PATTERN, "")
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

/** Applies the rules of search to a text in memory, such as a name in a picker. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text)
  return parseSearchTerms(query).every(term => normalizedText.includes(term))
}
