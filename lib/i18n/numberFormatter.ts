import type { DeviceLocale } from "@/lib/services/coreServices"

const MAX_FRACTION_DIGITS = 3

export type NumberSeparators = Pick<DeviceLocale, "decimalSeparator" | "groupingSeparator">

export interface NumberFormatter {
  formatNumber: (value: number) => string
  /** Groups decimal text with a point, and keeps its fraction as written ("18." or "18.50"). */
  localizeDecimalText: (decimalText: string) => string
}

/** Takes `separators` apart from `locale`: a phone's can differ from the default of its region. */
export function createNumberFormatter(
  locale: string,
  separators: NumberSeparators,
): NumberFormatter {
  const integerFormat = new Intl.NumberFormat(locale)

  function localizeDecimalText(decimalText: string): string {
    const [integerPart, fractionPart] = decimalText.split(".")
    const integerText = integerFormat
      .format(Number(integerPart))
      .replace(/(?<=\d)\D/g, separators.groupingSeparator)
    return fractionPart === undefined
      ? integerText
      : integerText + separators.decimalSeparator + fractionPart
  }

  return {
    formatNumber: value => localizeDecimalText(String(Number(value.toFixed(MAX_FRACTION_DIGITS)))),
    localizeDecimalText,
  }
}
