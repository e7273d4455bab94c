import { useAtomValue } from "jotai"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"

export function EmptyDayCard({ onCreateMemo }: { onCreateMemo?: () => void }) {
  const { t } = useTranslation()
  const isFiltered = isFilterActive(useAtomValue(memoFilterAtom))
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
