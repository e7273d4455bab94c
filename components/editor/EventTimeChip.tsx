import Calendar from "lucide-react-native/icons/calendar"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { usePickDate } from "@/components/ui/DatePickerHost"
import { applyPickerDate, toPickerDate } from "@/lib/dates/eventTime"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useSetMemoEventTime } from "@/lib/memos/memoQueries"
import type { Memo } from "@/lib/memos/memoRepository"

export function EventTimeChip({ memo }: { memo: Memo }) {
  const { t } = useTranslation()
  const { formatDateAndTime } = useFormatter()
  const pickDate = usePickDate()
  const setEventTime = useSetMemoEventTime()
  const title = t("editor.dateAndTime")
  const label = formatDateAndTime(memo)

  async function pickEventTime(): Promise<void> {
    const date = await pickDate({ title, mode: "datetime", value: toPickerDate(memo) })
    if (date) setEventTime.mutate({ memoKey: memo.key, eventTime: applyPickerDate(memo, date) })
  }

  return (
    <Chip
      icon={Calendar}
      label={label}
      aria-label={`${title}, ${label}`}
      onPress={() => void pickEventTime()}
    />
  )
}
