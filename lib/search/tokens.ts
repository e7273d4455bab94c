// The index splits text at spaces only. A token is a word, or one standalone character.

/** Symbols, kana, Han, Hangul, and the supplementary planes, which hold emoji and rare Han. */
const STANDALONE_RANGES = "\u2600-\u27bf\u3040-\u9fff\uac00-\ud7af\u{10000}-\u{3ffff}"
const STANDALONE_RUN_PATTERN = new RegExp(`[${STANDALONE_RANGES}]+`, "gu")
const WORD_PATTERN = new RegExp(`[^ ${STANDALONE_RANGES}]+`, "gu")

/** Makes each CJK character and emoji a token, because such text has no spaces between words. */
export function padStandaloneCharacters(text: string): string {
  return text.replace(STANDALONE_RUN_PATTERN, run => ` ${[...run].join(" ")} `)
}

export function listStandaloneRuns(text: string): string[] {
  return text.match(STANDALONE_RUN_PATTERN) ?? []
}

/** A word includes the punctuation that touches it. */
export function listWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? []
}

/** Quotes `text` for an FTS5 `MATCH`, where it means its tokens in sequence and has no operators. */
export function quotePhrase(text: string): string {
  return `"${text.replaceAll('"', '""')}"`
}
