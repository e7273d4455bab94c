import { useTranslation } from "react-i18next"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Text } from "@/components/ui/Text"
import { DIRECTIONS } from "@/lib/database/schema"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ImportPlan } from "@/lib/importing/importPlan"

export function PlanCounts({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation()
  const { formatNumber, formatMoney } = useFormatter()
  const formatCount = (count: number): string => (count > 0 ? formatNumber(count) : "")
  const rows = [
    { title: t("importing.summary.memos"), value: formatCount(plan.memoCount) },
    { title: t("importing.summary.attachments"), value: formatCount(plan.attachmentCount) },
    { title: t("importing.summary.tags"), value: formatCount(plan.tagPaths.size) },
    ...DIRECTIONS.map(direction => ({
      title: t(`importing.summary.totals.${direction}`),
      value: plan.totals[direction].map(formatMoney).join("\n"),
    })),
    { title: t("importing.summary.duplicates"), value: formatCount(plan.duplicates.length) },
    { title: t("importing.summary.skipped"), value: formatCount(plan.skippedItems.length) },
  ].filter(row => row.value !== "")

  return (
    <ListGroup>
      {rows.map(({ title, value }) => (
        <ListRow
          key={title}
          title={title}
          trailing={
            <Text isTabular weight="semibold" className="text-right">
              {value}
            </Text>
          }
        />
      ))}
    </ListGroup>
  )
}
