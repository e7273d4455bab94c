import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppIcon } from "@/components/about/AppIcon"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useLibrarySummary } from "@/lib/memos/memoQueries"

export function LibraryFooter() {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const summary = useLibrarySummary().data
  return (
    <View className="items-center gap-2 pt-8">
      <AppIcon size={56} />
      {summary?.firstEventDate ? (
        <Text variant="caption" color="secondary" className="text-center">
          {t("more.librarySummary", {
            count: summary.memoCount,
            month: formatDate(summary.firstEventDate, "monthYear"),
          })}
        </Text>
      ) : null}
    </View>
  )
}
