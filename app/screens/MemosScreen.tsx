import { useAtomValue } from "jotai"
import { useDeferredValue } from "react"
import { View } from "react-native"

import { CalendarView } from "@/components/calendar/CalendarView"
import { FilterSidebarLayout } from "@/components/filter/FilterSidebarLayout"
import { MemoMap } from "@/components/map/MemoMap"
import { MainList } from "@/components/memos/MainList"
import { MemosHeader } from "@/components/memos/MemosHeader"
import { SelectionBar } from "@/components/selection/SelectionBar"
import { SelectionHeader } from "@/components/selection/SelectionHeader"
import { Screen } from "@/components/ui/Screen"
import { isSelectionModeAtom } from "@/lib/memos/selectionState"
import { memoViewAtom } from "@/lib/memos/viewState"

import { RetainedView } from "../navigation/RetainedView"

export function MemosScreen() {
  const isSelectionMode = useAtomValue(isSelectionModeAtom)
  // The view control responds first, and the view follows.
  const view = useDeferredValue(useAtomValue(memoViewAtom))
  return (
    <Screen isWide bottomBar={isSelectionMode && <SelectionBar />}>
      {isSelectionMode ? <SelectionHeader /> : <MemosHeader />}
      <View className="flex-1">
        <RetainedView isVisible={view === "list"}>
          <FilterSidebarLayout>
            <MainList />
          </FilterSidebarLayout>
        </RetainedView>
        <RetainedView isVisible={view === "calendar"}>
          <CalendarView />
        </RetainedView>
        {/* A native map holds too much memory to stay mounted. */}
        {view === "map" && <MemoMap />}
      </View>
    </Screen>
  )
}
