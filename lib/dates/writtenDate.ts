import type { IsoDate } from "./isoDate"
import { parseMonthName } from "./monthNames"

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

export interface WrittenDate {
  /** The date under each field order, or null where that order gives no valid date. */
  candidates: Record<DateOrder, IsoDate | null>
  /** The order that the punctuation suggests: dates with periods start with the day. */
  impliedOrder: DateOrder | null
  startIndex: number
  endIndex: number
}

type Candidates = WrittenDate["candidates"]

interface DateSyntax {
  /** Captures the three fields in written order. */
  pattern: RegExp
  getCandidates: (first: string, second: string, third: string) => Candidates
}

/** Two-digit years below this value are in the 2000s, as in POSIX strptime. */
const CENTURY_PIVOT = 69

const DAY_SOURCE = String.raw`(\d{1,2})(?:st|nd|rd|th|er|o)?`
const MONTH_SOURCE = String.raw`([a-zà-ü]{3,10})`
const YEAR_SOURCE = String.raw`['’]?(\d{4}|\d{2}(?!:))`
const SEPARATOR_SOURCE = String.raw`(?: del? |[ .,/-]{0,3})`

function buildDate(yearText: string, month: number | string, day: string): IsoDate | null {
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900
  const year = Number(yearText) + (yearText.length === 2 ? century : 0)
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)))
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day)
  return exists && year >= 1900 && year < 2200 ? date.toISOString().slice(0, 10) : null
}

function fillCandidates(date: IsoDate | null): Candidates {
  return { dayFirst: date, monthFirst: date, yearFirst: date }
}

function getYearFirstCandidates(year: string, month: string, day: string): Candidates {
  return fillCandidates(buildDate(year, month, day))
}

function getNumericCandidates(first: string, second: string, third: string): Candidates {
  if (first.length === 4) return getYearFirstCandidates(first, second, third)
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  }
}

function defineSyntax(source: string, getCandidates: DateSyntax["getCandidates"]): DateSyntax {
  return { pattern: new RegExp(String.raw`(?<!\d)${source}(?!\d)`, "gi"), getCandidates }
}

const DATE_SYNTAXES = [
  ...["-", "/", String.raw`\.`].map(separator =>
    defineSyntax(
      String.raw`(\d{4}|\d{1,2}) ?${separator} ?(\d{1,2}) ?${separator} ?(\d{4}|\d{1,2})`,
      getNumericCandidates,
    ),
  ),
  defineSyntax(String.raw`(\d{4}|\d{2}) ?年 ?(\d{1,2}) ?月 ?(\d{1,2})日?`, getYearFirstCandidates),
  defineSyntax(String.raw`(\d{4})[ /-]${MONTH_SOURCE}[ /-](\d{1,2})`, (year, name, day) =>
    fillCandidates(buildDate(year, parseMonthName(name), day)),
  ),
  defineSyntax(
    `(?<![a-zà-ü])${MONTH_SOURCE}${SEPARATOR_SOURCE}${DAY_SOURCE}[ .,/-]{1,3}${YEAR_SOURCE}`,
    (name, day, year) => fillCandidates(buildDate(year, parseMonthName(name), day)),
  ),
  defineSyntax(
    `${DAY_SOURCE}${SEPARATOR_SOURCE}${MONTH_SOURCE}${SEPARATOR_SOURCE}${YEAR_SOURCE}`,
    (day, name, year) => fillCandidates(buildDate(year, parseMonthName(name), day)),
  ),
]

/** Inside a longer line, these would match reference numbers and quantities. */
const STANDALONE_SYNTAXES = [
  defineSyntax(
    String.raw`^(\d{4})(\d{2})(\d{2})(?:[0-2]\d[0-5]\d[0-5]\d(?:\.\d{3})?(?:\[.*\])?)?`,
    getYearFirstCandidates,
  ),
  defineSyntax(String.raw`^(\d{4}|\d{1,2}) (\d{1,2}) (\d{4}|\d{1,2})`, getNumericCandidates),
]

const WEEKDAY_PREFIX_PATTERN = /^([a-zà-ü]{2,10}\.?,? )?$/i
const TIME_SUFFIX_PATTERN =
  /^\.?( ?\(.{1,3}\))?((T|,? +(at |um |à |- )?)\d{1,2}[:.h]?\d{2}.{0,24})?$/i

function matchSyntaxes(text: string, syntaxes: DateSyntax[]): WrittenDate | null {
  for (const { pattern, getCandidates } of syntaxes) {
    for (const match of text.matchAll(pattern)) {
      const [matchedText, first = "", second = "", third = ""] = match
      const candidates = getCandidates(first, second, third)
      if (DATE_ORDERS.every(order => candidates[order] === null)) continue
      return {
        candidates,
        impliedOrder: matchedText.includes(".") ? "dayFirst" : null,
        startIndex: match.index,
        endIndex: match.index + matchedText.length,
      }
    }
  }
  return null
}

/** Finds a date anywhere in `line`. The indexes refer to the NFKC form of `line`. */
export function findWrittenDate(line: string): WrittenDate | null {
  return matchSyntaxes(line.normalize("NFKC"), DATE_SYNTAXES)
}

/** Parses `text` that holds only a date, with an optional weekday and time of day. */
export function parseWrittenDate(text: string): WrittenDate | null {
  const normalizedText = text.normalize("NFKC").trim()
  const date = matchSyntaxes(normalizedText, [...DATE_SYNTAXES, ...STANDALONE_SYNTAXES])
  const isWholeText =
    date !== null &&
    WEEKDAY_PREFIX_PATTERN.test(normalizedText.slice(0, date.startIndex)) &&
    TIME_SUFFIX_PATTERN.test(normalizedText.slice(date.endIndex))
  return isWholeText ? date : null
}

/** Tells whether swapping day and month gives another valid date, as in 01/02/2027. */
export function isAmbiguousDate({ candidates, impliedOrder }: WrittenDate): boolean {
  const { dayFirst, monthFirst } = candidates
  return impliedOrder === null && !!dayFirst && !!monthFirst && dayFirst !== monthFirst
}

/** Picks the first valid candidate: the implied order, then `preferredOrder`, then any other. */
export function resolveWrittenDate(date: WrittenDate, preferredOrder: DateOrder): IsoDate | null {
  const orders = [date.impliedOrder ?? preferredOrder, preferredOrder, ...DATE_ORDERS]
  return orders.map(order => date.candidates[order]).find(Boolean) ?? null
}
