import { useSetAtom } from "jotai"
import SearchX from "lucide-react-native/icons/search-x"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import type { CalendarUnit } from "@/lib/calendar/calendarGrid"
import { useLatestMemoDate } from "@/lib/calendar/calendarQueries"
import type { IsoDate } from "@/lib/dates/isoDate"
import { resetMemoFilterAtom } from "@/lib/filter/filterState"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

interface NoMatchesBannerProps {
  unit: CalendarUnit
  onSelectDate: (date: IsoDate) => void
}

/** Offers the date of the latest match, or to clear a filter that matches no memo. */
export function NoMatchesBanner({ unit, onSelectDate }: NoMatchesBannerProps) {
  const { t } = useTranslation()
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  const latestDate = useLatestMemoDate(useDeferredMemoFilter()).data
  if (latestDate === undefined) return null

  return latestDate === null ? (
    <Banner
      icon={SearchX}
      message={t("filter.noResultsTitle")}
      action={{ label: t("filter.clearFilter"), onPress: resetFilter }}
    />
  ) : (
    <Banner
      icon={SearchX}
      message={t(`calendar.noMatchesInPeriod.${unit}`)}
      action={{ label: t("calendar.showLatestMatch"), onPress: () => onSelectDate(latestDate) }}
    />
  )
}
