import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"

import { DateRangeSheet } from "@/components/filter/DateRangeSheet"
import { FilterForm } from "@/components/filter/FilterForm"
import { ConditionPills } from "@/components/filter/FilterPills"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { memoFilterAtom, updateMemoFilterAtom } from "@/lib/filter/filterState"
import { isDateRangeBounded } from "@/lib/filter/memoFilter"

/** The active conditions, followed by a chip for each kind that can be added. */
export function SearchFilterRow() {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const updateFilter = useSetAtom(updateMemoFilterAtom)
  const [filterSheet, openFilterSheet] = useSheet()
  const [dateSheet, openDateSheet] = useSheet()

  return (
    <>
      <ChipRow>
        <ConditionPills />
        <Chip label={t("tags.title")} onPress={openFilterSheet} />
        {!isDateRangeBounded(filter.dateRange) && (
          <Chip label={t("filter.dates")} onPress={openDateSheet} />
        )}
        <Chip label={t("filter.template")} onPress={openFilterSheet} />
        {!filter.hasAmount && (
          <Chip label={t("filter.hasAmount")} onPress={() => updateFilter({ hasAmount: true })} />
        )}
      </ChipRow>
      <Sheet {...filterSheet}>
        <FilterForm onDone={filterSheet.onClose} />
      </Sheet>
      <DateRangeSheet {...dateSheet} />
    </>
  )
}
