import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppIcon } from "@/components/about/AppIcon"
import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useLibrarySummary } from "@/lib/memos/memoQueries"

export function LibraryFooter() {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const summary = useLibrarySummary().data
  const isShortWindow = useIsShortWindow()
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center gap-2",
        isShortWindow ? "flex-row pt-4" : "pt-8",
      )}
    >
      <AppIcon size={isShortWindow ? 32 : 56} />
      {summary?.firstEventDate ? (
        <Text variant="caption" color="secondary" className="shrink text-center">
          {t("more.librarySummary", {
            count: summary.memoCount,
            month: formatDate(summary.firstEventDate, "monthYear"),
          })}
        </Text>
      ) : null}
    </View>
  )
}
