import { useAtomValue } from "jotai"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"

/** `children` is an optional action beside the message. */
export function EmptyDayCard({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const isFiltered = isFilterActive(useAtomValue(memoFilterAtom))
  return (
    <Card className="mx-4 flex-row flex-wrap items-center justify-between gap-2 py-3 pr-3 pl-4">
      <Text variant="label" color="secondary">
        {t(isFiltered ? "calendar.noMatches" : "calendar.noMemos")}
      </Text>
      {children}
    </Card>
  )
}
