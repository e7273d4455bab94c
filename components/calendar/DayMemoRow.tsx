import { MemoRow } from "@/components/memos/MemoRow"
import { useRootNavigation } from "@/components/navigation/routes"
import { getEventMinuteOfDay } from "@/lib/dates/eventTime"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { MemoSummary } from "@/lib/memos/memoSummary"

export function DayMemoRow({ memo }: { memo: MemoSummary }) {
  const navigation = useRootNavigation()
  const { formatTime } = useFormatter()
  const { query } = useDeferredMemoFilter()
  return (
    <MemoRow
      memo={memo}
      query={query}
      dateLabel={formatTime(getEventMinuteOfDay(memo))}
      onPress={() => navigation.navigate("Editor", { memoKey: memo.key })}
    />
  )
}
