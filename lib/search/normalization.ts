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
  // SQLite's text functions stop at U+0000.
  "\0": " ",
}

const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g")
const ACCENT_OR_VARIATION_SELECTOR_PATTERN = /[\u0300-\u036f]|\ufe0e|\ufe0f/g

/** Symbols, kana, Han, Hangul, and the supplementary planes, which hold emoji and rare Han. */
const STANDALONE_RUN_PATTERN = /[\u2600-\u27bf\u3040-\u9fff\uac00-\ud7af\u{10000}-\u{3ffff}]+/gu

/** Removes differences of case, accents and width. Kana voicing and Hangul syllables survive. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_OR_VARIATION_SELECTOR_PATTERN, "")
    .replace(REPLACEABLE_PATTERN, character => REPLACEMENTS[character] ?? character)
    .normalize("NFC")
}

/** Surrounds each CJK character and emoji with spaces, which makes a single one a whole trigram. */
export function padStandaloneCharacters(normalizedText: string): string {
  return normalizedText.replace(STANDALONE_RUN_PATTERN, run => ` ${[...run].join("  ")} `)
}

/** Splits `query` into distinct normalized terms, all of which a memo must contain. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(/\s+/))].filter(term => term !== "")
}

/** Applies the rules of search to a text in memory, such as a name in a picker. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text)
  return parseSearchTerms(query).every(term => normalizedText.includes(term))
}
