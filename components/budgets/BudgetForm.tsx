import { useTranslation } from "react-i18next"

import { AmountDisplay } from "@/components/money/AmountDisplay"
import { CategoryChips } from "@/components/money/CategoryChips"
import { KeypadLayout } from "@/components/money/KeypadLayout"
import { useAmountForm } from "@/components/money/useAmountForm"
import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { DeleteButton } from "@/components/ui/DeleteButton"
import { FieldError } from "@/components/ui/FieldError"
import { SheetBody } from "@/components/ui/SheetBody"
import type { BudgetUsage } from "@/lib/budgets/budget"
import { useDeleteBudget, useSaveBudget } from "@/lib/budgets/budgetQueries"
import { createEmptyExpense, type MoneyEntryFields } from "@/lib/money/moneyEntry"
import { useSettings } from "@/lib/settings/settingsQueries"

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
  const deleteBudget = useDeleteBudget()
  const form = useAmountForm({
    ...createEmptyExpense(budget?.currency ?? settings.currency),
    amountMinor: budget?.limitMinor ?? 0,
    category: budget?.category ?? "",
  })
  const { values, isDirty, updateValues, errorMessage, submitFields } = form

  async function saveFields({ category, currency, amountMinor }: MoneyEntryFields): Promise<void> {
    await saveBudget.mutateAsync({ id: budget?.id, category, currency, limitMinor: amountMinor })
    onDone()
  }

  return (
    <SheetBody
      title={t("statistics.budgets.formTitle")}
      titleAction={
        <>
          {budget && (
            <DeleteButton
              label={t("statistics.budgets.delete")}
              confirmation={{
                title: t("statistics.budgets.deleteTitle"),
                message: t("statistics.budgets.deleteMessage"),
              }}
              onConfirm={() => deleteBudget.mutate(budget.id, { onSuccess: onDone })}
            />
          )}
          <TipsButton screenId="budgets" />
        </>
      }
      hasUnsavedInput={isDirty && values.decimalText !== ""}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t("common.save")}
            disabled={saveBudget.isPending}
            onPress={() => void submitFields(saveFields)}
          />
        </>
      }
    >
      <KeypadLayout form={form}>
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
      </KeypadLayout>
    </SheetBody>
  )
}
