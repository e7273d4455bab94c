import { useSetAtom } from "jotai"
import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { FilterPills } from "@/components/filter/FilterPills"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { useOpenTemplatePicker } from "@/components/templates/TemplatePickerHost"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { resetMemoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useMemoBounds } from "@/lib/map/mapQueries"

import { ClusteredMap } from "./ClusteredMap"
import { useFitLimits } from "./useFitLimits"

function EmptyMapState({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useTranslation()
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  const openTemplatePicker = useOpenTemplatePicker()
  return (
    <>
      <FilterPills />
      <EmptyState
        illustration={{
          left: TEMPLATE_APPEARANCES.diary,
          center: { icon: MapPin, hue: "teal" },
          right: TEMPLATE_APPEARANCES.finance,
        }}
        title={t(isFiltered ? "map.noResults" : "map.emptyTitle")}
        message={t("map.emptyMessage")}
      >
        {isFiltered ? (
          <Button variant="secondary" label={t("filter.clearFilter")} onPress={resetFilter} />
        ) : (
          <Button icon={Plus} label={t("memos.createMemo")} onPress={openTemplatePicker} />
        )}
      </EmptyState>
    </>
  )
}

/** The Map View. It fills the area under the Memos header. */
export function MemoMap() {
  const filter = useDeferredMemoFilter()
  const query = useMemoBounds(filter, useFitLimits().maxLngSpan)
  const areBoundsCurrent = !query.isPlaceholderData && !query.isStale
  return (
    <QueryBoundary query={query}>
      {bounds =>
        bounds ? (
          <ClusteredMap filter={filter} memoBounds={bounds} areBoundsCurrent={areBoundsCurrent} />
        ) : (
          <EmptyMapState isFiltered={isFilterActive(filter)} />
        )
      }
    </QueryBoundary>
  )
}
