import { toDecimalText } from "@/lib/money/amounts"
import type { MoneyEntry } from "@/lib/money/moneyEntry"

/** Returns plain decimal text with a point, negative for an expense. */
export function formatSignedAmount(entry: MoneyEntry): string {
  return (entry.direction === "expense" ? "-" : "") + toDecimalText(entry)
}
