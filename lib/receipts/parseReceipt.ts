import type { IsoDate } from "@/lib/dates/isoDate"
import { findWrittenDate, resolveWrittenDate, type DateOrder } from "@/lib/dates/writtenDate"
import { listRowTexts } from "@/lib/recognition/textRows"
import type { RecognizedLine } from "@/lib/services/textRecognizer"

import { findMerchant } from "./merchant"
import { detectCurrency } from "./receiptCurrency"
import { parseReceiptRows } from "./receiptRows"
import { rankTotals } from "./totalRanking"

/** A receipt follows the country that printed it, and its currency is the best hint of that. */
const DATE_ORDERS_BY_CURRENCY: Partial<Record<string, DateOrder>> = {
  USD: "monthFirst",
  CAD: "monthFirst",
  CNY: "yearFirst",
  JPY: "yearFirst",
  KRW: "yearFirst",
}

export interface Receipt {
  merchant: string | null
  date: IsoDate | null
  currency: string
  /** Up to three likely totals in minor units, the most likely first. */
  totals: number[]
}

interface ReceiptContext {
  defaultCurrency: string
  today: IsoDate
}

/** Returns the first date that is not in the future, as a return deadline would be. */
function findPurchaseDate(rowTexts: string[], currency: string, today: IsoDate): IsoDate | null {
  const order = DATE_ORDERS_BY_CURRENCY[currency] ?? "dayFirst"
  for (const text of rowTexts) {
    const writtenDate = findWrittenDate(text)
    const date = writtenDate && resolveWrittenDate(writtenDate, order)
    if (date && date <= today && date >= "2000") return date
  }
  return null
}

export function parseReceipt(
  lines: readonly RecognizedLine[],
  { defaultCurrency, today }: ReceiptContext,
): Receipt {
  const rowTexts = listRowTexts(lines).map(text => text.normalize("NFKC"))
  const currency = detectCurrency(rowTexts.join("\n"), defaultCurrency)
  return {
    merchant: findMerchant(rowTexts),
    date: findPurchaseDate(rowTexts, currency, today),
    currency,
    totals: rankTotals(parseReceiptRows(rowTexts, currency)),
  }
}
