import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { DeleteButton } from "@/components/ui/DeleteButton"
import { FieldError } from "@/components/ui/FieldError"
import { SheetBody } from "@/components/ui/SheetBody"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Money } from "@/lib/money/amounts"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"
import { useDeleteMoneyEntry, useSaveMoneyEntry } from "@/lib/money/moneyEntryQueries"

import { AmountFields } from "./AmountFields"
import { KeypadLayout } from "./KeypadLayout"
import { useAmountForm } from "./useAmountForm"

/** At 100% text size. In a shorter window, an error in the footer would cover the last keys. */
const MIN_HEIGHT_FOR_FOOTER_ERROR = 660

interface AmountFormProps {
  memo: Pick<Memo, "key" | "eventDate">
  /** The entry to edit. Without it, the form adds one. */
  entryId?: string
  initialFields: MoneyEntryFields
  /** Amounts to offer in one tap. The one that is entered is left out. */
  suggestions?: Money[]
  notice?: ReactNode
  onDone: () => void
}

/** The body of the amount sheet. */
export function AmountForm({
  memo,
  entryId,
  initialFields,
  suggestions = [],
  notice,
  onDone,
}: AmountFormProps) {
  const { t } = useTranslation()
  const form = useAmountForm(initialFields)
  const { values, isDirty, updateValues, errorMessage, submitFields } = form
  const { fontScale } = useWindowDimensions()
  const isErrorInFooter = useSafeAreaFrame().height / fontScale >= MIN_HEIGHT_FOR_FOOTER_ERROR
  const saveMoneyEntry = useSaveMoneyEntry()
  const deleteMoneyEntry = useDeleteMoneyEntry()

  async function saveFields(fields: MoneyEntryFields): Promise<void> {
    await saveMoneyEntry.mutateAsync({ memoKey: memo.key, entryId, fields })
    onDone()
  }

  return (
    <SheetBody
      title={t("money.amount")}
      titleErrorMessage={isErrorInFooter ? null : errorMessage}
      titleAction={
        <>
          {entryId !== undefined && (
            <DeleteButton
              label={t("money.deleteAmount")}
              confirmation={{ title: t("money.deleteTitle"), message: t("money.deleteMessage") }}
              onConfirm={() => deleteMoneyEntry.mutate(entryId, { onSuccess: onDone })}
            />
          )}
          <TipsButton screenId="amount" />
        </>
      }
      hasUnsavedInput={isDirty && values.decimalText + values.note !== ""}
      footer={
        <>
          {isErrorInFooter && <FieldError message={errorMessage} />}
          <Button
            label={entryId ? t("common.save") : t(`money.add.${values.direction}`)}
            disabled={saveMoneyEntry.isPending}
            onPress={() => void submitFields(saveFields)}
          />
        </>
      }
    >
      {notice}
      <KeypadLayout form={form}>
        <AmountFields
          values={values}
          defaultDate={memo.eventDate}
          suggestions={suggestions}
          onChange={updateValues}
        />
      </KeypadLayout>
    </SheetBody>
  )
}
