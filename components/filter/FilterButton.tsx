import { useAtomValue } from "jotai"
import ListFilter from "lucide-react-native/icons/list-filter"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"

import { FilterForm } from "./FilterForm"

export function FilterButton({ hasBackground }: { hasBackground?: boolean }) {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const [sheet, openSheet] = useSheet()
  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t("filter.title")}
        hasBackground={hasBackground}
        isActive={isFilterActive(filter)}
        onPress={openSheet}
      />
      <Sheet {...sheet}>
        <FilterForm onDone={sheet.onClose} />
      </Sheet>
    </>
  )
}
