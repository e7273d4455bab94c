import { useAtomValue } from "jotai"
import { useTranslation } from "react-i18next"

import { ICON_ROW_INSET } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { MAX_PENDING_COUNT } from "@/lib/notifications/notificationPlan"
import { schedulingProblemsAtom } from "@/lib/notifications/useNotificationSync"

/** Below a schedule's row, says why the phone does not hold its notification. */
export function SchedulingProblem({ scheduleId }: { scheduleId: string }) {
  const { t } = useTranslation()
  const problem = useAtomValue(schedulingProblemsAtom)[scheduleId]
  if (!problem) return null
  return (
    <Text
      variant="caption"
      color={problem === "failed" ? "red-text" : "brand-text"}
      className="-mt-1.5 pr-3.5 pb-3"
      style={{ paddingStart: ICON_ROW_INSET }}
    >
      {t(`reminders.problems.${problem}`, { limit: MAX_PENDING_COUNT })}
    </Text>
  )
}
