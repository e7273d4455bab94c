import Bell from "lucide-react-native/icons/bell"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"
import { getDisplayTitle } from "@/lib/memos/memoTitle"
import type { Reminder } from "@/lib/schedules/reminderRepository"

interface ReminderRowProps {
  reminder: Reminder
  timeLabel: string
}

export function ReminderRow({ reminder: { memo, repeat, isDone }, timeLabel }: ReminderRowProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const details = [
    timeLabel,
    repeat !== "none" && t(`reminders.repeats.${repeat}`),
    isDone && t("habits.done"),
  ]
  return (
    <ListRow
      isEmphasized
      hasChevron
      title={getDisplayTitle(memo, t)}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={
        <IconTile icon={isDone ? Check : Bell} hue={TEMPLATE_APPEARANCES[memo.template].hue} />
      }
      onPress={() => navigation.navigate("Editor", { memoKey: memo.key })}
    />
  )
}
