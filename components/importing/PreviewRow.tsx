import { useTranslation } from "react-i18next"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ImportedMemo } from "@/lib/importing/importItem"
import { createExcerpt } from "@/lib/memos/content"
import { getDisplayTitle } from "@/lib/memos/memoTitle"
import { toSignedMoney } from "@/lib/money/amounts"

import { FORMAT_APPEARANCES } from "./formatAppearance"
import { ItemRow } from "./ItemRow"

export function PreviewRow({ memo }: { memo: ImportedMemo }) {
  const { t } = useTranslation()
  const { formatDate, formatSignedMoney } = useFormatter()
  const entry = memo.moneyEntries.length === 1 ? memo.moneyEntries[0] : undefined
  const dateText = memo.eventTime
    ? formatDate(memo.eventTime.eventDate, "medium")
    : t("common.today")
  const titleSource = {
    ...memo,
    contentExcerpt: createExcerpt(memo.content),
    firstCategory: entry?.category,
  }
  return (
    <ItemRow
      {...(entry?.category
        ? getCategoryAppearance(entry.category)
        : FORMAT_APPEARANCES[memo.format])}
      title={getDisplayTitle(titleSource, t)}
      subtitle={[dateText, entry?.category].filter(Boolean).join(" · ")}
    >
      {entry && (
        <Text
          isTabular
          weight="semibold"
          color={entry.direction === "income" ? "green-text" : "foreground"}
        >
          {formatSignedMoney(toSignedMoney(entry))}
        </Text>
      )}
    </ItemRow>
  )
}
