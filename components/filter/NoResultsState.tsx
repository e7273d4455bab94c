import { useSetAtom } from "jotai"
import SearchX from "lucide-react-native/icons/search-x"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { resetMemoFilterAtom } from "@/lib/filter/filterState"

export function NoResultsState() {
  const { t } = useTranslation()
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  return (
    <EmptyState
      illustration={{ center: { icon: SearchX, hue: "blue" } }}
      title={t("filter.noResultsTitle")}
      message={t("filter.noResultsMessage")}
    >
      <Button variant="secondary" label={t("filter.clearFilter")} onPress={resetFilter} />
    </EmptyState>
  )
}
