/** Includes the full-width forms, which Excel evaluates in East Asian locales. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/

/** Papa Parse's own `escapeFormulae` would also turn negative amounts into text. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell
}
