import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/Card"
import { Statistic } from "@/components/ui/Statistic"
import { COUNTED_RECORDS, type RecordCounts } from "@/lib/backup/backupFormat"
import { useFormatter } from "@/lib/i18n/formatterContext"

export function RecordCountGrid({ counts }: { counts: RecordCounts }) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  return (
    <Card className="flex-row flex-wrap gap-y-3 py-3.5 pl-4">
      {COUNTED_RECORDS.map(name => (
        <Statistic
          key={name}
          label={t(`backup.counts.${name}`)}
          value={formatNumber(counts[name])}
          className="min-w-[33%] pr-1"
        />
      ))}
    </Card>
  )
}
