import { useState } from "react"

import { parseAmount, toDecimalText } from "@/lib/money/amounts"
import { applyKeypadKey, type KeypadKey } from "@/lib/money/keypad"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"

type AmountFormValues = Omit<MoneyEntryFields, "amountMinor"> & { decimalText: string }

interface AmountFormState {
  values: AmountFormValues
  isDirty: boolean
  updateValues: (changes: Partial<AmountFormValues>) => void
  pressKey: (key: KeypadKey) => void
  /** Throws a `ValidationError` if the currency cannot hold the typed amount. */
  parseFields: () => MoneyEntryFields
}

/** An `amountMinor` of 0 starts the form without digits. */
export function useAmountForm(initialFields: MoneyEntryFields): AmountFormState {
  const [initialValues] = useState<AmountFormValues>(() => {
    const { amountMinor, ...otherFields } = initialFields
    return { ...otherFields, decimalText: amountMinor === 0 ? "" : toDecimalText(initialFields) }
  })
  const [values, setValues] = useState(initialValues)
  const [hasTyped, setHasTyped] = useState(false)

  function pressKey(key: KeypadKey): void {
    // A prefilled amount has no room for another digit, so the first one replaces it.
    const startsOver = !hasTyped && key !== "backspace"
    setHasTyped(true)
    setValues(current => ({
      ...current,
      decimalText: applyKeypadKey(startsOver ? "" : current.decimalText, key, current.currency),
    }))
  }

  function parseFields(): MoneyEntryFields {
    const { decimalText, ...otherFields } = values
    return { ...otherFields, amountMinor: parseAmount(decimalText || "0", values.currency, ".") }
  }

  return {
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
    pressKey,
    parseFields,
  }
}
