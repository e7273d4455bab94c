const REWRITES: { pattern: RegExp; rewriteMatch: (match: string) => string }[] = [
  // A letter O read for a zero: "2O.5O".
  {
    pattern: /(?<![a-z\d])(?=[o.,]*\d)[\do]+[.,][\do]{2}(?![a-z\d])/gi,
    rewriteMatch: match => match.replace(/o/gi, "0"),
  },
  // The French "13€40" and the Spanish "23'50".
  { pattern: /(?<=\d)[€'’](?=\d\d(?![\d.,]))/g, rewriteMatch: () => "," },
  // A space read beside a narrow separator: "¥1, 598" and "$108 .25".
  { pattern: /(?<=\d,) (?=\d{3}(?!\d))|(?<=[$£€]\d{1,4}) (?=[.,] ?\d\d)/g, rewriteMatch: () => "" },
]

/** Rewrites misread and regional amounts in the usual notation. `text` must be in NFKC form. */
export function normalizeAmountNotation(text: string): string {
  return REWRITES.reduce(
    (result, { pattern, rewriteMatch }) => result.replace(pattern, rewriteMatch),
    text,
  )
}
