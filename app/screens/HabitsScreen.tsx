import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { HabitsView } from "@/components/habits/HabitsView"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useOpenNewMemo } from "@/components/templates/useOpenNewMemo"
import { IconButton } from "@/components/ui/IconButton"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useHabits } from "@/lib/habits/habitQueries"
import { useReminderAgenda } from "@/lib/schedules/scheduleQueries"

export function HabitsScreen() {
  const { t } = useTranslation()
  const habitsQuery = useHabits(useCurrentDate())
  const agendaQuery = useReminderAgenda()
  const openNewMemo = useOpenNewMemo()
  const createHabit = (): void => openNewMemo({ template: "cycle" })

  return (
    <Screen isWide>
      <ScreenHeader isTab title={t("common.tabs.Habits")} tipsScreenId="habits">
        <IconButton icon={Plus} label={t("habits.newHabit")} onPress={createHabit} />
      </ScreenHeader>
      <QueryBoundary query={habitsQuery}>
        {habits => (
          <QueryBoundary query={agendaQuery}>
            {agenda => <HabitsView habits={habits} agenda={agenda} onCreateHabit={createHabit} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  )
}
