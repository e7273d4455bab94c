import { useAtomValue } from "jotai"
import { useTranslation } from "react-i18next"

import { FilterButton } from "@/components/filter/FilterButton"
import { FilterPills } from "@/components/filter/FilterPills"
import { Card } from "@/components/ui/Card"
import { ListRow } from "@/components/ui/ListRow"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"

export function ExportScope() {
  const { t } = useTranslation()
  const scope = isFilterActive(useAtomValue(memoFilterAtom)) ? "filtered" : "all"
  return (
    <Card className="mt-1 py-1">
      <ListRow
        isEmphasized
        title={t(`exporting.scope.${scope}`)}
        subtitle={t(`exporting.scope.${scope}Hint`)}
        accessory={<FilterButton hasBackground />}
      />
      <FilterPills />
    </Card>
  )
}
