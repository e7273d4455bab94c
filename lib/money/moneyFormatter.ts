import { createNumberFormatter, type NumberSeparators } from "@/lib/i18n/numberFormatter"

import { toDecimalText, type Money } from "./amounts"

const MINUS_SIGN = "−"

export interface MoneyFormatter {
  /** Formats decimal text with a point, complete or as far as it is typed ("18."). */
  formatDecimalText: (decimalText: string, currency: string) => string
  /** Shows a sign on negative amounts only. */
  formatMoney: (money: Money) => string
  /** Shows a sign on every amount but zero. */
  formatSignedMoney: (money: Money) => string
}

export function createMoneyFormatter(locale: string, separators: NumberSeparators): MoneyFormatter {
  const { localizeDecimalText } = createNumberFormatter(locale, separators)
  const patternsByCurrency = new Map<string, string>()

  /** Returns one unit of `currency`, such as "$1". Hermes on iOS has no `formatToParts`. */
  function getCurrencyPattern(currency: string): string {
    const pattern =
      patternsByCurrency.get(currency) ??
      new Intl.NumberFormat(locale, {
        style: "currency",
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }).format(1)
    patternsByCurrency.set(currency, pattern)
    return pattern
  }

  function formatDecimalText(decimalText: string, currency: string): string {
    return getCurrencyPattern(currency).replace("1", localizeDecimalText(decimalText))
  }

  function formatMoney(money: Money): string {
    const sign = money.amountMinor < 0 ? MINUS_SIGN : ""
    return sign + formatDecimalText(toDecimalText(money), money.currency)
  }

  return {
    formatDecimalText,
    formatMoney,
    formatSignedMoney: money => (money.amountMinor > 0 ? "+" : "") + formatMoney(money),
  }
}
