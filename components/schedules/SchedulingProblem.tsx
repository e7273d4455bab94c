import { useAtomValue } from "jotai"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Hourglass from "lucide-react-native/icons/hourglass"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { ICON_ROW_INSET } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { MAX_PENDING_COUNT } from "@/lib/notifications/notificationPlan"
import { schedulingProblemsAtom } from "@/lib/notifications/useNotificationSync"

const APPEARANCES_BY_PROBLEM = {
  failed: { icon: CircleAlert, color: "red-text" },
  overLimit: { icon: Hourglass, color: "brand-text" },
} as const

interface SchedulingProblemProps {
  scheduleIds: string[]
  inset?: number
}

/** Below a row, says why the phone does not hold the notifications of one of `scheduleIds`. */
export function SchedulingProblem({ scheduleIds, inset = ICON_ROW_INSET }: SchedulingProblemProps) {
  const { t } = useTranslation()
  const problems = useAtomValue(schedulingProblemsAtom)
  const problem = scheduleIds.map(id => problems[id]).find(Boolean)
  if (!problem) return null
  const { icon, color } = APPEARANCES_BY_PROBLEM[problem]
  return (
    <View className="-mt-1 flex-row items-center gap-2 pr-3.5 pb-3" style={{ paddingStart: inset }}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {t(`reminders.problems.${problem}`, { limit: MAX_PENDING_COUNT })}
      </Text>
    </View>
  )
}
