import { useState } from "react"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"
import { parseAmount, toDecimalText } from "@/lib/money/amounts"
import { applyKeypadKey, type KeypadKey } from "@/lib/money/keypad"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"

export type AmountFormValues = Omit<MoneyEntryFields, "amountMinor"> & { decimalText: string }

interface AmountFormState {
  values: AmountFormValues
  isDirty: boolean
  updateValues: (changes: Partial<AmountFormValues>) => void
  pressKey: (key: KeypadKey) => void
  /** The reason that the last submission failed, until the next edit. */
  errorMessage: string | null
  /** Calls `saveFields`, unless the currency cannot hold the typed amount. Never rejects. */
  submitFields: (saveFields: (fields: MoneyEntryFields) => Promise<void>) => Promise<void>
}

/** An `amountMinor` of 0 starts the form without digits. */
export function useAmountForm(initialFields: MoneyEntryFields): AmountFormState {
  const { t } = useTranslation()
  const [initialValues] = useState<AmountFormValues>(() => {
    const { amountMinor, ...otherFields } = initialFields
    return { ...otherFields, decimalText: amountMinor === 0 ? "" : toDecimalText(initialFields) }
  })
  const [values, setValues] = useState(initialValues)
  const [hasTyped, setHasTyped] = useState(false)
  const [failure, setFailure] = useState<{ error: unknown; values: AmountFormValues } | null>(null)

  function pressKey(key: KeypadKey): void {
    // A prefilled amount already has all its decimals, so the first digit replaces it.
    const replacesAmount = !hasTyped && key !== "backspace"
    setHasTyped(true)
    setValues(current => ({
      ...current,
      decimalText: applyKeypadKey(replacesAmount ? "" : current.decimalText, key, current.currency),
    }))
  }

  function parseFields(): MoneyEntryFields {
    const { decimalText, ...otherFields } = values
    return { ...otherFields, amountMinor: parseAmount(decimalText || "0", values.currency, ".") }
  }

  const submitFields: AmountFormState["submitFields"] = async saveFields => {
    try {
      await saveFields(parseFields())
    } catch (error) {
      setFailure({ error, values })
    }
  }

  return {
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
    pressKey,
    errorMessage: failure?.values === values ? getErrorMessage(failure.error, t) : null,
    submitFields,
  }
}
