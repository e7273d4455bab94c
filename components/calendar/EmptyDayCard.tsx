import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

export function EmptyDayCard({ onCreateMemo }: { onCreateMemo?: () => void }) {
  const { t } = useTranslation()
  const isFiltered = isFilterActive(useDeferredMemoFilter())
  return (
    <Card className="mx-4 flex-row flex-wrap items-center justify-between gap-2 py-3 pr-3 pl-4">
      <Text variant="label" color="secondary">
        {t(isFiltered ? "calendar.noMatches" : "calendar.noMemos")}
      </Text>
      {/* The filter would hide a new memo. */}
      {onCreateMemo && !isFiltered && (
        <Button
          isCompact
          variant="secondary"
          label={t("memos.createMemo")}
          onPress={onCreateMemo}
        />
      )}
    </Card>
  )
}
