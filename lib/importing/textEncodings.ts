/** The encodings that the user can choose, by their WHATWG names. */
export const TEXT_ENCODINGS = [
  "utf-8",
  "utf-16le",
  "windows-1252",
  "macintosh",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "shift_jis",
  "gb18030",
  "big5",
  "euc-kr",
] as const

export type TextEncoding = (typeof TEXT_ENCODINGS)[number]
