import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { TextField } from "@/components/ui/TextField"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { DIRECTIONS, MAX_NOTE_LENGTH } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { toDecimalText, type Money } from "@/lib/money/amounts"

import { AmountDisplay } from "./AmountDisplay"
import { AmountSuggestions } from "./AmountSuggestions"
import { CategoryChips } from "./CategoryChips"
import { EntryDateChip } from "./EntryDateChip"
import type { AmountFormValues } from "./useAmountForm"

interface AmountFieldsProps {
  values: AmountFormValues
  /** Applies while `values.customDate` is null. */
  defaultDate: IsoDate
  suggestions: Money[]
  onChange: (changes: Partial<AmountFormValues>) => void
}

export function AmountFields({ values, defaultDate, suggestions, onChange }: AmountFieldsProps) {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  return (
    <>
      <SegmentedControl
        label={t("money.direction")}
        segments={DIRECTIONS.map(value => ({ value, label: t(`money.directions.${value}`) }))}
        value={values.direction}
        onChange={direction => onChange({ direction })}
      />
      <AmountDisplay
        decimalText={values.decimalText}
        currency={values.currency}
        onChangeCurrency={currency => onChange({ currency })}
      />
      <AmountSuggestions
        decimalTexts={suggestions.map(toDecimalText).filter(text => text !== values.decimalText)}
        currency={values.currency}
        onSelect={decimalText => onChange({ decimalText })}
      />
      <CategoryChips
        direction={values.direction}
        category={values.category}
        onChange={category => onChange({ category })}
      />
      <View className="flex-row flex-wrap items-start gap-2">
        <EntryDateChip
          date={values.customDate ?? defaultDate}
          onChange={customDate => onChange({ customDate })}
        />
        <TextField
          label={t("money.note")}
          placeholder={t("money.notePlaceholder")}
          initialText={values.note}
          characterLimit={MAX_NOTE_LENGTH}
          enterKeyHint="done"
          onChangeText={note => onChange({ note })}
          className={isLargeText ? "w-full" : "grow basis-1/2"}
        />
      </View>
    </>
  )
}
