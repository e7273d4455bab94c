import * as fc from "fast-check"
import { expect, it } from "vitest"

import { MAX_AMOUNT_MINOR } from "@/lib/database/schema"

import { parseAmount, sumByCurrency, toDecimalText } from "./amounts"

it.each([
  ["12,50", "EUR", ",", 1250],
  ["19.99", "USD", ".", 1999],
  ["1200", "JPY", ".", 1200],
  ["１２００", "JPY", ".", 1200],
  ["7.125", "KWD", ".", 7125],
  ["3\u202f456,70", "EUR", ",", 345670],
  ["12,34,567.5", "INR", ".", 123456750],
  ["12.00", "JPY", ".", 12],
])("parses %j %s with separator %j as %i", (text, currency, separator, expected) => {
  expect(parseAmount(text, currency, separator)).toBe(expected)
})

it.each([
  ["", "amountInvalid"],
  ["1e3", "amountInvalid"],
  ["12,50", "amountInvalid"],
  ["1.2.3", "amountInvalid"],
  ["1.005", "amountTooPrecise"],
  ["10000000000", "amountTooLarge"],
])("rejects %j USD with %s", (text, code) => {
  expect(() => parseAmount(text, "USD", ".")).toThrow(expect.objectContaining({ code }))
})

it("parses its own decimal text back to the same minor units", async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    fc.constantFrom("JPY", "USD", "KWD", "CLF"),
    async (amountMinor, currency) => {
      expect(parseAmount(toDecimalText({ amountMinor, currency }), currency, ".")).toBe(amountMinor)
    },
  )
  await fc.assert(property, { seed: 3 })
})

it("puts the settings currency first in a sum by currency", () => {
  const amounts = ["JPY", "USD", "EUR", "USD"].map(currency => ({ currency, amountMinor: 5 }))

  expect(sumByCurrency(amounts, "USD")).toEqual([
    { currency: "USD", amountMinor: 10 },
    { currency: "EUR", amountMinor: 5 },
    { currency: "JPY", amountMinor: 5 },
  ])
})
