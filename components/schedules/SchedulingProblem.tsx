import { useAtomValue } from "jotai"
import { useTranslation } from "react-i18next"

import { ICON_ROW_INSET } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { MAX_PENDING_COUNT } from "@/lib/notifications/notificationPlan"
import { schedulingProblemsAtom } from "@/lib/notifications/useNotificationSync"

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
  return (
    <Text
      variant="caption"
      color={problem === "failed" ? "red-text" : "brand-text"}
      className="-mt-1.5 pr-3.5 pb-3"
      style={{ paddingStart: inset }}
    >
      {t(`reminders.problems.${problem}`, { limit: MAX_PENDING_COUNT })}
    </Text>
  )
}
