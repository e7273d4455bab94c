/** English, German, French and Spanish, in lowercase without diacritics. */
const MONTH_NAMES = [
  ["january", "januar", "janner", "janvier", "enero"],
  ["february", "februar", "fevrier", "febrero"],
  ["march", "marz", "maerz", "mrz", "mars", "marzo"],
  ["april", "avril", "abril"],
  ["may", "mai", "mayo"],
  ["june", "juni", "juin", "junio"],
  ["july", "juli", "juillet", "julio"],
  ["august", "aout", "agosto"],
  ["september", "septembre", "septiembre", "setiembre"],
  ["october", "oktober", "octobre", "octubre"],
  ["november", "novembre", "noviembre"],
  ["december", "dezember", "decembre", "diciembre"],
]

/** Returns the month (1 to 12) that `word` names or abbreviates, or 0. */
export function parseMonthName(word: string): number {
  const prefix = word.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase()
  return MONTH_NAMES.findIndex(names => names.some(name => name.startsWith(prefix))) + 1
}
