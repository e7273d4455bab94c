import { useTranslation } from "react-i18next"

import { useShowToast } from "@/components/ui/Toast"
import { toIsoDate, type IsoDate } from "@/lib/dates/isoDate"
import { logError } from "@/lib/errors/logError"
import { useSetCompletion } from "@/lib/habits/habitQueries"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getDisplayTitle } from "@/lib/memos/memoTitle"
import { useServices } from "@/lib/services/servicesContext"

interface MarkHabitInput {
  memo: HabitSummary["memo"]
  date: IsoDate
  isDone: boolean
}

/** Returns a function that sets a day's completion, with haptics and an offer to undo it. */
export function useMarkHabit(): (input: MarkHabitInput) => void {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const { clock, haptics } = useServices()
  const setCompletion = useSetCompletion()
  const showToast = useShowToast()

  async function markHabit({ memo, date, isDone }: MarkHabitInput): Promise<void> {
    const completion = { memoKey: memo.key, date, isDone }
    // An `onSuccess` callback would be dropped when the row moves to another group and unmounts.
    const hasChanged = await setCompletion.mutateAsync(completion)
    if (!hasChanged) return

    if (isDone) haptics.playSuccess()
    else haptics.playSelection()
    const day = date === toIsoDate(clock.getCurrentTime()) ? "today" : "otherDay"
    showToast({
      message: t(`habits.${isDone ? "markedDone" : "markedNotDone"}.${day}`, {
        title: getDisplayTitle(memo, t),
        date: formatDate(date, "monthDay"),
      }),
      action: {
        label: t("common.undo"),
        onPress: () => setCompletion.mutate({ ...completion, isDone: !isDone }),
      },
    })
  }

  return input => void markHabit(input).catch(logError)
}
