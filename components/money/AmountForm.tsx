import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { DeleteButton } from "@/components/ui/DeleteButton"
import { FieldError } from "@/components/ui/FieldError"
import { SheetBody } from "@/components/ui/SheetBody"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Money } from "@/lib/money/amounts"
import { getCurrency } from "@/lib/money/currencies"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"
import { useDeleteMoneyEntry, useSaveMoneyEntry } from "@/lib/money/moneyEntryQueries"

import { AmountFields } from "./AmountFields"
import { Keypad } from "./Keypad"
import { useAmountForm } from "./useAmountForm"

/** In a shorter window, the form fits without scrolling only with narrow gaps. */
const MIN_HEIGHT_FOR_WIDE_GAPS = 600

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
  const { values, isDirty, updateValues, pressKey, errorMessage, submitFields } =
    useAmountForm(initialFields)
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  const { height } = useSafeAreaFrame()
  const isSideBySide = useIsShortWindow()
  const gapStyle = { rowGap: height < MIN_HEIGHT_FOR_WIDE_GAPS ? 8 : 12 }
  const saveMoneyEntry = useSaveMoneyEntry()
  const deleteMoneyEntry = useDeleteMoneyEntry()

  async function saveFields(fields: MoneyEntryFields): Promise<void> {
    await saveMoneyEntry.mutateAsync({ memoKey: memo.key, entryId, fields })
    onDone()
  }

  return (
    <SheetBody
      title={t("money.amount")}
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
          <FieldError message={errorMessage} />
          <Button
            label={entryId ? t("common.save") : t(`money.add.${values.direction}`)}
            disabled={saveMoneyEntry.isPending}
            onPress={() => void submitFields(saveFields)}
          />
        </>
      }
    >
      {notice}
      <View className={isSideBySide ? "flex-row items-center gap-x-4" : undefined} style={gapStyle}>
        <View
          className={isSideBySide ? "-ml-4 flex-1 overflow-hidden pl-4" : undefined}
          style={gapStyle}
        >
          <AmountFields
            values={values}
            defaultDate={memo.eventDate}
            suggestions={suggestions}
            onChange={updateValues}
          />
        </View>
        {!isKeyboardVisible && (
          <View className={isSideBySide ? "w-2/5" : undefined}>
            <Keypad
              allowsDecimals={getCurrency(values.currency).exponent > 0}
              onPressKey={pressKey}
              onClear={() => updateValues({ decimalText: "" })}
            />
          </View>
        )}
      </View>
    </SheetBody>
  )
}
