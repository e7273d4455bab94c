import * as fc from "fast-check"
import { describe, expect, it } from "vitest"

import { buildPageLines } from "@/test/recognizedLines"

import { parseReceipt } from "./parseReceipt"

/** Rows are separated by "|", and a row's right-aligned amount by two spaces. */
function parseText(text: string, { defaultCurrency = "USD", tiltDegrees = 0 } = {}) {
  const rows = text.split(" | ").map(row => row.split("  "))
  const lines = buildPageLines(rows, { tiltDegrees }).reverse()
  return parseReceipt(lines, { defaultCurrency, today: "2027-04-14" })
}

describe("the first total", () => {
  it.each([
    ["is not the subtotal or the tax", "Subtotal  20.00 | Total tax  1.65 | Total  21.65", 2165],
    ["is not the cash given", "Total  7.40 | Cash  50.00 | Change due  42.60", 740],
    [
      "follows a discount",
      "Total  30.00 | Coupon  -5.00 | Total  25.00 | Total savings  5.00",
      2500,
    ],
    ["follows rounding", "Total  9.98 | Rounding  -0.03 | Total  9.95 | Cash  10.00", 995],
    ["includes a tip", "Total  40.00 | Visa  40.00 | Tip  8.00 | Total  48.00", 4800],
    [
      "is not a suggested tip",
      "Subtotal  46.00 | Tax  4.00 | Total  50.00 | 18% Tip 9.00 Total  59.00 | 20% 10.00 Total  60.00",
      5000,
    ],
    ["leaves out cash back", "**** BALANCE  31.10 | Debit  51.10 | Cash back  20.00", 3110],
    ["is not a gift card's balance", "Total  6.45 | Gift card  6.45 | New balance  43.55", 645],
    ["covers a split payment", "Total  30.00 | Cash  10.00 | Visa  20.00", 3000],
    ["is not the foot of a tax table", "Total incl. VAT  10.60 | Total 10.00  0.60", 1060],
    [
      "is cash minus change when the label is unreadable",
      "Tea  3.20 | Cake  4.00 | 7otl  7,Z0 | Cash  10.00 | Change  2.80",
      720,
    ],
    ["survives a zero read for the letter O", "Deposit  90.00 | T0TAL  12.00", 1200],
    ["survives a capital I read for the letter L", "Deposit  90.00 | TOTAI  12.00", 1200],
    ["survives a letter O read for a zero", "Soup  7.00 | Total  2O.5O", 2050],
    ["survives a space before the decimal point", "Total  $108 .25", 10825],
    ["survives a space after the group separator", "合計  ¥1, 598", 1598],
    ["is not the cents behind a misread digit", "Summe  B,40 | Bar  8,40", 840],
    ["can have a letter-spaced label", "Deposit  90.00 | T O T A L  12.00", 1200],
    ["can have the euro sign as its separator", "Total  13€40", 1340],
    ["can have an apostrophe as its separator", "Total euros  23'50", 2350],
    ["is not the cash given when the change is missing", "Total  7.40 | Cash  50.00", 740],
    ["is not a remark in parentheses", "合計 ¥3,300  (内税 ¥300) | お預り  ¥10,000", 3300],
    ["is not part of a sentence", "Fuel  45.07 | Win $500.00 in our monthly draw", 4507],
    [
      "is not a balance below the change",
      "Total  41.80 | Cash  20.00 | Change  9.39 | Food balance  212.40",
      4180,
    ],
    [
      "is not the rest after a voucher",
      "Total  21,30 | Bon  10,00 | Reste à payer  11,30 | Carte  11,30",
      2130,
    ],
    ["includes a service charge", "Total  63.00 | Service  7.88 | Card  70.88", 7088],
    [
      "is not the total below a suggested tip",
      "Total  30.00 | 18% Tip  5.40 | Total  35.40 | 20% Tip  6.00 | Total  36.00",
      3000,
    ],
    ["can stand below its label", "List price  99.00 | Amount due | $64.50", 6450],
    ["is the largest price when nothing is labeled", "Bread  4.50 | Milk  1.20 | $5.70", 570],
    [
      "is not a fuel price or volume",
      "Gallons  12.482 | Price/gal  $3.459 | Fuel sale  $43.18",
      4318,
    ],
    ["can have grouped digits", "Total  $1,249.99", 124999],
    [
      "is read in German",
      "Zwischensumme  1.300,00 | Rabatt  -65,50 | Summe EUR  1.234,50 | Gegeben  1.250,00 | Rückgeld  15,50",
      123450,
    ],
    [
      "is read in French",
      "Total HT  1 000,00 | TVA 20,00%  200,00 | Total TTC  1 200,00 € | Espèces  1 250,00",
      120000,
    ],
    [
      "is read in Spanish",
      "Base  10,00 | Total IVA incluido  11,00 | Entregado  20,00 | Cambio  9,00",
      1100,
    ],
    [
      "is read in Japanese",
      "小計  ¥1,700 | 消費税 10%  ¥170 | 合 計  ￥１，８７０ | お預り合計  ¥5,000 | お釣り  ¥3,130 | 合計点数  3点",
      1870,
    ],
    ["can be a whole number in a currency with cents", "Tel 555-0188 | Total  45,000", 4500000],
  ])("%s", (_rule, text, expectedTotal) => {
    expect(parseText(text).totals[0]).toBe(expectedTotal)
  })

  it("is found on a tilted photo", () => {
    const text =
      "Corner Shop | Soap  14.00 | Towels  6.00 | Subtotal  20.00 | Tax  1.65 | Total  21.65 | Cash  50.00 | Points  99.00"

    expect(parseText(text, { tiltDegrees: 4 }).totals[0]).toBe(2165)
  })
})

it("offers at most two alternatives", () => {
  expect(parseText("Total  1.00 | Total  2.00 | Total  3.00 | Total  4.00").totals).toEqual([
    400, 300, 200,
  ])
})

it("finds no total in text without amounts", () => {
  expect(parseText("Platform 4 | Departs 14.04.2027 09:41").totals).toEqual([])
})

it.each([
  ["Total  4,50 €", "USD", "EUR"],
  ["Total  £4.50", "USD", "GBP"],
  ["Total  $4.50", "CAD", "CAD"],
  ["Total  $4.50", "EUR", "USD"],
  ["Tea  $4.50 | Total AUD  $4.50", "USD", "AUD"],
  ["合計  450円", "USD", "JPY"],
  ["CUP  4.50 | Total  4.50", "CHF", "CHF"],
  ["Tea  4.50 | Total  4.50", "JPY", "USD"],
])("reads the currency of %j with %s in Settings as %s", (text, defaultCurrency, expected) => {
  expect(parseText(text, { defaultCurrency }).currency).toBe(expected)
})

it.each([
  ["03/04/27 | Total  $4.50", "2027-03-04"],
  ["03/04/27 | Total  4,50 €", "2027-04-03"],
  ["2027年4月3日 | 合計  ¥450", "2027-04-03"],
  ["Return by 05/14/27 | Sold 04/13/27", "2027-04-13"],
  ["Total  4.50", null],
])("reads the date of %j as %s", (text, expected) => {
  expect(parseText(text).date).toBe(expected)
})

it.each([
  "Harbor Books | 12 Quay Street",
  "*** TAX INVOICE *** | 0042 | ** Harbor Books **",
  "Welcome to Harbor Books!",
])("finds the merchant in %j", text => {
  expect(parseText(text).merchant).toBe("Harbor Books")
})

it("returns storable totals for arbitrary text", async () => {
  const unit = fc.constantFrom(
    "Total",
    "Cash",
    "Change",
    "Tip",
    "合計",
    "¥",
    "€",
    "$",
    "KWD",
    ".",
    ",",
    "-",
    "/",
    " ",
    "  ",
    " | ",
    "0",
    "7",
    "50",
    "999",
  )
  const property = fc.asyncProperty(
    fc.string({ unit, maxLength: 120, size: "max" }),
    async text => {
      const { totals } = parseText(text)

      expect(totals.filter(total => !Number.isSafeInteger(total) || total <= 0)).toEqual([])
    },
  )
  await fc.assert(property, { seed: 8, numRuns: 500 })
})
