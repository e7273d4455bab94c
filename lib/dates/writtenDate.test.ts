import { describe, expect, it } from "vitest"

import {
  findWrittenDate,
  isAmbiguousDate,
  parseWrittenDate,
  resolveWrittenDate,
} from "./writtenDate"

describe("parseWrittenDate", () => {
  it.each([
    "2027-04-14",
    "2027/4/14",
    "20270414",
    "2027-04-14T23:30:00+09:00",
    "14.04.2027",
    "14. 4. 2027",
    "14.04.27",
    "14/04/2027 08:15",
    "4/14/2027 8:15 PM",
    "14-Apr-27",
    "14APR2027",
    "April 14th, 2027",
    "Wed, 14 Apr 2027",
    "14. April 2027",
    "14 avr. 2027",
    "14 de abril de 2027",
    "2027年4月14日",
    "２０２７年４月１４日（水）",
  ])("reads %s", text => {
    expect(resolveWrittenDate(parseWrittenDate(text), "monthFirst")).toBe("2027-04-14")
  })

  it.each(["", "31/31/2027", "2027-02-30", "1.234,56", "12345678", "Invoice of 14.04.2027 paid"])(
    "rejects %j",
    text => {
      expect(parseWrittenDate(text)).toBeNull()
    },
  )
})

describe("resolveWrittenDate", () => {
  it.each([
    ["dayFirst", "2003-02-01"],
    ["monthFirst", "2003-01-02"],
    ["yearFirst", "2001-02-03"],
  ])("follows the preferred order %s", (order, expectedDate) => {
    expect(resolveWrittenDate(parseWrittenDate("01/02/03"), order)).toBe(expectedDate)
  })

  it("reads a date with periods day first in any region", () => {
    expect(resolveWrittenDate(parseWrittenDate("01.02.2027"), "monthFirst")).toBe("2027-02-01")
  })
})

describe("isAmbiguousDate", () => {
  it.each([
    ["01/02/2027", true],
    ["02/02/2027", false],
    ["13/02/2027", false],
    ["2027-02-01", false],
  ])("for %s is %s", (text, isAmbiguous) => {
    expect(isAmbiguousDate(parseWrittenDate(text))).toBe(isAmbiguous)
  })
})

describe("findWrittenDate", () => {
  it.each(["Date:14/04/2027 18:02 Till 3", "No. 77-88-99 of 14 APR 2027", "18:02 Apr 14, 2027"])(
    "finds the date in %s",
    line => {
      expect(resolveWrittenDate(findWrittenDate(line), "dayFirst")).toBe("2027-04-14")
    },
  )

  it.each(["Receipt 20270414", "2 x 10.50 21.00", "Tel 03-3271 9872"])("finds none in %s", line => {
    expect(findWrittenDate(line)).toBeNull()
  })
})
