import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { NameForm } from "@/components/ui/NameForm"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { MAX_CATEGORY_LENGTH, type Direction } from "@/lib/database/schema"
import { listCategorySuggestions } from "@/lib/money/categories"
import { useMostUsedCategories } from "@/lib/money/moneyEntryQueries"
import { cleanName, normalizeName } from "@/lib/text/names"

import { getCategoryAppearance } from "./categoryAppearance"

interface CategoryChipsProps {
  direction: Direction
  /** Empty for no category. */
  category: string
  /** Adds a leading chip that selects no category. */
  noCategoryLabel?: string
  onChange: (category: string) => void
}

export function CategoryChips({
  direction,
  category,
  noCategoryLabel,
  onChange,
}: CategoryChipsProps) {
  const { t } = useTranslation()
  const [nameSheet, openNameSheet] = useSheet()
  // The stored or typed category leads the row, so that it is visible without scrolling.
  const [leadingCategory, setLeadingCategory] = useState(category)
  const usedCategories = useMostUsedCategories(direction).data ?? []
  const suggestions = listCategorySuggestions([leadingCategory, ...usedCategories], direction, t)

  function addCategory(name: string): void {
    nameSheet.onClose()
    setLeadingCategory(cleanName(name))
    onChange(cleanName(name))
  }

  return (
    <View className="-mx-4 -my-1">
      <ChipRow key={leadingCategory}>
        {noCategoryLabel !== undefined && (
          <Chip
            role="radio"
            label={noCategoryLabel}
            isSelected={category === ""}
            onPress={() => onChange("")}
          />
        )}
        {suggestions.map(suggestion => {
          const isSelected = normalizeName(suggestion) === normalizeName(category)
          return (
            <Chip
              key={suggestion}
              role="radio"
              icon={getCategoryAppearance(suggestion).icon}
              label={suggestion}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? "" : suggestion)}
            />
          )
        })}
        <Chip isPlaceholder icon={Plus} label={t("money.newCategory")} onPress={openNameSheet} />
      </ChipRow>
      <Sheet {...nameSheet}>
        <NameForm
          title={t("money.newCategory")}
          label={t("money.categoryName")}
          submitLabel={t("money.useCategory")}
          characterLimit={MAX_CATEGORY_LENGTH}
          onSubmit={addCategory}
        />
      </Sheet>
    </View>
  )
}
