import { useAtomValue, useSetAtom } from "jotai"
import SearchX from "lucide-react-native/icons/search-x"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import type { CalendarUnit } from "@/lib/calendar/calendarGrid"
import { useLatestMemoDate } from "@/lib/calendar/calendarQueries"
import type { IsoDate } from "@/lib/dates/isoDate"
import { memoFilterAtom, resetMemoFilterAtom } from "@/lib/filter/filterState"

interface NoMatchesBannerProps {
  unit: CalendarUnit
  onSelectDate: (date: IsoDate) => void
}

/** Leads from a period without matches to the latest match, or clears a filter that has none. */
export function NoMatchesBanner({ unit, onSelectDate }: NoMatchesBannerProps) {
  const { t } = useTranslation()
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  const latestDate = useLatestMemoDate(useAtomValue(memoFilterAtom)).data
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
