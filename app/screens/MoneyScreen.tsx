import { useTranslation } from "react-i18next"

import { FilterButton } from "@/components/filter/FilterButton"
import { FilterPills } from "@/components/filter/FilterPills"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { StatisticsView } from "@/components/statistics/StatisticsView"
import { Screen } from "@/components/ui/Screen"

export function MoneyScreen() {
  const { t } = useTranslation()
  return (
    <Screen isWide>
      <ScreenHeader isTab title={t("common.tabs.Money")} tipsScreenId="statistics">
        <FilterButton />
      </ScreenHeader>
      <FilterPills />
      <StatisticsView />
    </Screen>
  )
}
