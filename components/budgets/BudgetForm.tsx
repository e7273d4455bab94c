import { useState } from "react"
import { useTranslation } from "react-i18next"

import { AmountDisplay } from "@/components/money/AmountDisplay"
import { CategoryChips } from "@/components/money/CategoryChips"
import { Keypad } from "@/components/money/Keypad"
import { useAmountForm } from "@/components/money/useAmountForm"
import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { SheetBody } from "@/components/ui/SheetBody"
import type { BudgetUsage } from "@/lib/budgets/budget"
import { useSaveBudget } from "@/lib/budgets/budgetQueries"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { getCurrency } from "@/lib/money/currencies"
import { createEmptyExpense } from "@/lib/money/moneyEntry"
import { useSettings } from "@/lib/settings/settingsQueries"

import { DeleteBudgetButton } from "./DeleteBudgetButton"

interface BudgetFormProps {
  /** The budget to edit. With null, the form adds one. */
  budget: BudgetUsage | null
  onDone: () => void
}

/** The body of the budget sheet. */
export function BudgetForm({ budget, onDone }: BudgetFormProps) {
  const { t } = useTranslation()
  const settings = useSettings()
  const saveBudget = useSaveBudget()
  const { values, isDirty, updateValues, pressKey, parseFields } = useAmountForm({
    ...createEmptyExpense(budget?.currency ?? settings.currency),
    amountMinor: budget?.limitMinor ?? 0,
    category: budget?.category ?? "",
  })
  const [failure, setFailure] = useState<{ error: unknown; values: typeof values } | null>(null)
  const budgetId = budget?.id

  async function submitBudget(): Promise<void> {
    try {
      const { category, currency, amountMinor } = parseFields()
      await saveBudget.mutateAsync({ id: budgetId, category, currency, limitMinor: amountMinor })
      onDone()
    } catch (error) {
      setFailure({ error, values })
    }
  }

  return (
    <SheetBody
      title={t("statistics.budgets.formTitle")}
      titleAction={
        <>
          {budget && <DeleteBudgetButton budgetId={budget.id} onDeleted={onDone} />}
          <TipsButton screenId="budgets" />
        </>
      }
      hasUnsavedInput={isDirty && values.decimalText !== ""}
      footer={
        <>
          <FieldError
            message={failure?.values === values ? getErrorMessage(failure.error, t) : null}
          />
          <Button
            label={t("common.save")}
            disabled={saveBudget.isPending}
            onPress={() => void submitBudget()}
          />
        </>
      }
    >
      <AmountDisplay
        decimalText={values.decimalText}
        currency={values.currency}
        onChangeCurrency={currency => updateValues({ currency })}
      />
      <CategoryChips
        direction="expense"
        category={values.category}
        noCategoryLabel={t("statistics.budgets.allSpending")}
        onChange={category => updateValues({ category })}
      />
      <Keypad
        allowsDecimals={getCurrency(values.currency).exponent > 0}
        onPressKey={pressKey}
        onClear={() => updateValues({ decimalText: "" })}
      />
    </SheetBody>
  )
}
