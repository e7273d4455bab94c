import { useAtom, useSetAtom } from "jotai"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import List from "lucide-react-native/icons/list"
import ListChecks from "lucide-react-native/icons/list-checks"
import MapIcon from "lucide-react-native/icons/map"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FilterButton } from "@/components/filter/FilterButton"
import { FilterPills } from "@/components/filter/FilterPills"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { SearchButton } from "@/components/search/SearchButton"
import { mergeClassNames } from "@/components/ui/classNames"
import { IconButton } from "@/components/ui/IconButton"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { useIsTablet } from "@/components/ui/useIsTablet"
import { memoSelectionAtom } from "@/lib/memos/selectionState"
import { MEMO_VIEWS, memoViewAtom } from "@/lib/memos/viewState"
import { useServices } from "@/lib/services/servicesContext"

const VIEW_ICONS = { list: List, calendar: CalendarDays, map: MapIcon }

export function MemosHeader() {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const [view, setView] = useAtom(memoViewAtom)
  const isTablet = useIsTablet()
  const isSingleRow = useIsShortWindow() || isTablet
  const setSelection = useSetAtom(memoSelectionAtom)

  function startSelection(): void {
    haptics.playSelection()
    setSelection(new Set())
  }

  const searchRow = (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-2",
        isSingleRow ? "max-w-96 flex-2 pr-2" : "px-4 pb-1",
      )}
    >
      <SearchButton />
      <FilterButton hasBackground />
      {view === "list" && (
        <IconButton
          hasBackground
          icon={ListChecks}
          label={t("selection.select")}
          onPress={startSelection}
        />
      )}
    </View>
  )

  return (
    <>
      <ScreenHeader isTab title={t("common.tabs.Memos")} tipsScreenId={view}>
        {isSingleRow && searchRow}
        <SegmentedControl
          label={t("memos.view")}
          segments={MEMO_VIEWS.map(value => ({
            value,
            label: t(`memos.views.${value}`),
            icon: VIEW_ICONS[value],
          }))}
          value={view}
          onChange={setView}
        />
      </ScreenHeader>
      {!isSingleRow && searchRow}
      {/* The list and the map position the pills themselves. */}
      {view === "calendar" && <FilterPills />}
    </>
  )
}
