import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { COUNTED_RECORDS, type RecordCounts } from "@/lib/backup/backupFormat"
import { useFormatter } from "@/lib/i18n/formatterContext"

export function RecordCountGrid({ counts }: { counts: RecordCounts }) {
  const { t } = useTranslation()
  const { formatInteger } = useFormatter()
  return (
    <Card className="flex-row flex-wrap gap-y-3 py-3.5 pl-4">
      {COUNTED_RECORDS.map(name => (
        <View key={name} accessible className="min-w-[33%] pr-1">
          <Text isTabular variant="heading">
            {formatInteger(counts[name])}
          </Text>
          <Text variant="label" color="secondary">
            {t(`backup.counts.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  )
}
