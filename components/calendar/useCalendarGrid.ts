import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { getGridPeriod, type CalendarPage } from "@/lib/calendar/calendarGrid"
import { useDayMarkers } from "@/lib/calendar/calendarQueries"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

interface CalendarGrid {
  gridPage: CalendarPage
  markersQuery: ReturnType<typeof useDayMarkers>
}

export function useCalendarGrid(page: CalendarPage): CalendarGrid {
  // A pane of its own has room to show a week inside its month.
  const gridPage: CalendarPage = usePaneLayout().isSplit ? { ...page, unit: "month" } : page
  const markersQuery = useDayMarkers(getGridPeriod(gridPage), useDeferredMemoFilter())
  return { gridPage, markersQuery }
}
