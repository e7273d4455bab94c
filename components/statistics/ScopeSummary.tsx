import { View } from "react-native"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { DIRECTIONS } from "@/lib/database/schema"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import type { EntryScope } from "@/lib/statistics/entryScope"
import { useCategoryTotals, useCurrencyTotals } from "@/lib/statistics/statisticsQueries"
import { createZeroTotals } from "@/lib/statistics/totals"

import { CategoryBreakdown } from "./CategoryBreakdown"
import { DirectionTotals } from "./DirectionTotals"
import { HeadlineAmount } from "./HeadlineAmount"
import { useRangeCaption } from "./useRangeCaption"

interface ScopeSummaryProps {
  scope: EntryScope
  onOpenScope: (scope: EntryScope) => void
}

function ScopeCategories({ scope, onOpenScope }: ScopeSummaryProps) {
  const categories = useCategoryTotals(scope, useDeferredMemoFilter()).data ?? []
  return DIRECTIONS.map(direction => (
    <CategoryBreakdown
      key={direction}
      categories={categories}
      direction={direction}
      currency={scope.currency}
      onOpenCategory={category => onOpenScope({ ...scope, direction, category })}
    />
  ))
}

/** The totals of `scope`, and its categories unless it is one category. */
export function ScopeSummary({ scope, onOpenScope }: ScopeSummaryProps) {
  const totalsQuery = useCurrencyTotals(scope, useDeferredMemoFilter())
  const caption = useRangeCaption(scope.dateRange)

  return (
    <>
      <QueryBoundary query={totalsQuery}>
        {currencyTotals => {
          const totals = currencyTotals[0] ?? createZeroTotals(scope.currency)
          return (
            <Card className="mx-4 mt-1 p-4">
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <HeadlineAmount
                    totals={totals}
                    measure={scope.direction ?? "net"}
                    caption={caption}
                  />
                </View>
                {scope.category !== undefined && (
                  <IconTile isRound size={56} {...getCategoryAppearance(scope.category)} />
                )}
              </View>
              {scope.direction === undefined && <DirectionTotals totals={totals} />}
            </Card>
          )
        }}
      </QueryBoundary>
      {scope.category === undefined && <ScopeCategories scope={scope} onOpenScope={onOpenScope} />}
    </>
  )
}
