import { describe, expect, it } from "vitest"

import { toSignedMoney } from "@/lib/money/amounts"

import { readCsvItems } from "./csvItems"
import { assignColumn, isCompleteMapping } from "./csvMapping"
import { parseCsvFile, type ParsedCsv } from "./csvSource"
import { isSkippedItem } from "../importItem"

function parseText(text: string, currency = "USD") {
  return parseCsvFile(new TextEncoder().encode(text), currency, "utf-8")
}

function describeRows({ table, mapping }: ParsedCsv) {
  if (!isCompleteMapping(mapping)) throw new Error("mapping is incomplete")
  return [...readCsvItems(table, mapping)].map(item => {
    if (isSkippedItem(item)) return `row ${item.rowNumber}: ${item.code}`
    const { amountMinor, currency } = toSignedMoney(item.moneyEntries[0])
    return `${item.eventTime?.eventDate} ${item.title} ${amountMinor} ${currency}`
  })
}

function readRows(text: string, currency?: string) {
  return describeRows(parseText(text, currency))
}

const HEADER = "Date,Description,Amount\n"
const PLAIN_ROWS = "2027-04-14,Bakery,-12.50\n2027-04-02,Wages,3456.70\n"
const EXPECTED_ROWS = ["2027-04-14 Bakery -1250 USD", "2027-04-02 Wages 345670 USD"]

describe("the proposed mapping", () => {
  it.each(
    Object.entries({
      "a plain file": HEADER + PLAIN_ROWS,
      "no header": PLAIN_ROWS,
      "a header in an unknown language": `Päivä,Saaja,Määrä\n${PLAIN_ROWS}`,
      "title rows": `Statement\nAccount,Everyday\n\nDate,Payee,Amount,Balance\n2027-04-14,Bakery,-12.50,1.00\n2027-04-02,Wages,3456.70,13.50`,
      "mixed line ends and empty rows": `Date,Description,Amount\r\n2027-04-14,Bakery,-12.50\r,,\n \n2027-04-02,Wages,3456.70`,
      "semicolons and decimal commas":
        "sep=;\nWertstellung;Buchungstag;Empfänger;Betrag\n15.04.27;14.04.27;Bakery;-12,50\n03.04.27;02.04.27;Wages;3.456,70",
      "tabs and month names": "14 Apr 2027\tBakery\t(12.50)\n2 Apr 2027\tWages\t$3,456.70",
      "spaces before quotes": `Date, Description, Amount\n2027-04-14, "Bakery", 12.50-\n2027-04-02, "Wages", "3,456.70"`,
      "debit and credit columns":
        "Date,Details,Paid in,Paid out,Balance\n4/14/2027,Bakery,,12.50,9.00\n4/2/2027,Wages,3456.70,0.00,21.50",
      "unnamed debit and credit columns":
        "14/04/2027,101,Bakery,12.50,,3444.20\n02/04/2027,,Wages,,3456.70,3456.70",
      "an unnamed credit column before the debit column":
        "14/04/2027,Bakery,,12.50,3444.20\n02/04/2027,Wages,3456.70,,3456.70",
      "a gross amount beside other amounts":
        "Date,Name,Shipping Amount,Gross,Fee\n2027-04-14,Bakery,1.00,-12.50,0.00\n2027-04-02,Wages,0.00,3456.70,-2.00",
      "a balance before the amount":
        "3444.20,-12.50,Bakery,20270414\n3456.70,3456.70,Wages,20270402",
      "a marker column":
        "Datum;Naam;Af Bij;Bedrag\n20270414;Bakery;Af;12,50\n20270402;Wages;Bij;3456,70",
      "CR markers": `${HEADER}2027-04-14,Bakery,12.50\n2027-04-02,Wages,3456.70 CR`,
      "a card's inverted signs": "2027-04-14,DEBIT,Bakery,12.50\n2027-04-02,CREDIT,Wages,-3456.70",
      "exponent notation": `${HEADER}2027-04-14,Bakery,-1.25E+01\n2027-04-02,Wages,3.4567e3`,
      "spreadsheet day numbers": `${HEADER}46491,Bakery,-12.50\n46479,Wages,3456.70`,
      "OFX timestamps": "20270414120000[0:GMT],Bakery,-12.50\n20270402120000[0:GMT],Wages,3456.70",
      "a repeated header": `${HEADER}2027-04-14,Bakery,-12.50\n${HEADER}2027-04-02,Wages,3456.70`,
    }),
  )("reads %s", (_, text) => {
    expect(readRows(text)).toEqual(EXPECTED_ROWS)
  })

  it("reads a list without signs as expenses", () => {
    expect(readRows(`${HEADER}2027-04-14,Bus,2.75`)).toEqual(["2027-04-14 Bus -275 USD"])
  })

  it("reads the positive purchases of a card statement as expenses", () => {
    const rows = readRows(`${HEADER}2027-04-14,Bus,2.75\n2027-04-15,PAYMENT - THANK YOU,-50.00`)

    expect(rows[0]).toBe("2027-04-14 Bus -275 USD")
  })

  it("reads a negative debit among positive ones as a refund", () => {
    const rows = readRows(
      "Date,Payee,Debit,Credit\n2027-04-14,A,5.00,\n2027-04-15,B,6.00,\n2027-04-16,A,-5.00,",
    )

    expect(rows[2]).toBe("2027-04-16 A 500 USD")
  })

  it.each([
    ["a column", "Date,Payee,Amount,Currency\n2027-04-14,Tea,-7.1250,kwd", "-7125 KWD"],
    ["the header", "Date,Payee,Amount (EUR)\n2027-04-14,Tea,-7.10", "-710 EUR"],
    ["a symbol", `${HEADER}2027-04-14,Tea,"-¥1,200"`, "-1200 JPY"],
    ["Settings for a shared symbol", `${HEADER}2027-04-14,Tea,-$7.10`, "-710 CAD"],
  ])("takes the currency from %s", (_, text, expectedAmount) => {
    expect(readRows(text, "CAD")).toEqual([`2027-04-14 Tea ${expectedAmount}`])
  })

  it.each(["01/02/2027,A,-1.00\n03/02/2027,B,-2.00", "27/04/05,A,-1.00\n27/04/20,B,-2.00"])(
    "leaves the date order of %j open",
    rows => {
      expect(parseText(HEADER + rows).mapping.dateOrder).toBeNull()
    },
  )

  it("takes the date order from a row far down the file", () => {
    const text = `${HEADER}${"01/02/2027,A,-1.00\n".repeat(500)}01/13/2027,B,-2.00`

    expect(parseText(text).mapping.dateOrder).toBe("monthFirst")
  })

  it("leaves open whether 1.234 has decimals", () => {
    expect(parseText(`${HEADER}2027-04-14,Rent,-1.234`).mapping.decimalSeparator).toBeNull()
  })

  it("refuses a file that has only a header", () => {
    expect(() => parseText(HEADER)).toThrow(expect.objectContaining({ code: "csvNoRows" }))
  })
})

describe("a bad row", () => {
  it.each([
    ["Total,,3444.20", "importDateInvalid"],
    [",Pending,-1.00", "csvDateMissing"],
    ["2027-04-10,Shop,#REF!", "csvAmountInvalid"],
    ["2027-04-10,Shop,about 12", "csvAmountInvalid"],
    ["2027-04-10,Shop,0.00", "csvAmountMissing"],
    ["2027-04-10,Shop,-0.125", "amountTooPrecise"],
    ["2027-04-10,Shop,-1,200.00", "csvTooManyFields"],
  ])("%s is skipped as %s, and the others are read", (row, code) => {
    expect(readRows(`${HEADER}${row}\n${PLAIN_ROWS}`)).toEqual([`row 2: ${code}`, ...EXPECTED_ROWS])
  })

  it("is reported if it stands above the header", () => {
    const rows = readRows(`2027-04-01,Opening balance,99.00\n${HEADER}${PLAIN_ROWS}`)

    expect(rows).toEqual([...EXPECTED_ROWS, "row 1: csvAboveHeader"])
  })

  it("does not absorb the next rows into an unclosed quote", () => {
    expect(readRows(`${HEADER}2027-04-10,"Shop,-1.00\n${PLAIN_ROWS}`).slice(1)).toEqual(
      EXPECTED_ROWS,
    )
  })

  it("is skipped if the payment was declined", () => {
    expect(readRows("Date,Payee,Amount,State\n2027-04-10,Shop,-1.00,DECLINED")).toEqual([
      "row 2: csvNotCompleted",
    ])
  })
})

describe("a correction", () => {
  it("infers the notation of a newly chosen amount column", () => {
    const { table, mapping } = parseText(
      "Date;Payee;Amount;Billed (EUR)\n2027-04-14;Inn;-90.00;-80,50",
    )

    const correctedMapping = assignColumn(table, mapping, "amount", mapping.columns[3])

    expect(describeRows({ table, mapping: correctedMapping })).toEqual(["2027-04-14 Inn -8050 EUR"])
  })

  it.each(["utf8", "latin1"] as const)("detects %s from the last row of a long file", encoding => {
    const text = `${HEADER}${PLAIN_ROWS.repeat(2000)}2027-04-15,Café,-3.00\n`

    const rows = describeRows(parseCsvFile(Buffer.from(text, encoding), "USD"))

    expect(rows.at(-1)).toBe("2027-04-15 Café -300 USD")
  })

  it("detects UTF-8 from one accented letter among English sentences", () => {
    const text = `${HEADER}${"2027-04-14,Dinner with the team at the station,-9.00\n".repeat(50)}2027-04-15,Café,-3.00`

    const rows = describeRows(parseCsvFile(Buffer.from(text), "USD"))

    expect(rows.at(-1)).toBe("2027-04-15 Café -300 USD")
  })

  it("decodes with the chosen encoding", () => {
    const bytes = Buffer.from("2027/04/14,\x93\x8c\x8b\x9e,-500", "latin1")

    expect(describeRows(parseCsvFile(bytes, "JPY", "shift_jis"))).toEqual([
      "2027-04-14 東京 -500 JPY",
    ])
  })
})
