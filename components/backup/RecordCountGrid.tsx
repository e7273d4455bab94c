import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import { Statistic } from "@/components/ui/Statistic"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { COUNTED_RECORDS, type RecordCounts } from "@/lib/backup/backupFormat"
import { useFormatter } from "@/lib/i18n/formatterContext"

interface RecordCountGridProps {
  counts: RecordCounts
  isSingleRow?: boolean
}

export function RecordCountGrid({ counts, isSingleRow }: RecordCountGridProps) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const columnClassName = useIsLargeText() ? "min-w-1/2" : "min-w-[33%]"
  return (
    <Card className="py-3.5 pl-4">
      {/* Yoga includes a row's padding in its children's percentage minimums, so this has none. */}
      <View className="flex-row flex-wrap gap-y-3">
        {COUNTED_RECORDS.map(name => (
          <Statistic
            key={name}
            label={t(`backup.counts.${name}`)}
            value={formatNumber(counts[name])}
            className={mergeClassNames("pr-1", isSingleRow ? "grow" : columnClassName)}
          />
        ))}
      </View>
    </Card>
  )
}
