import type { PropsWithChildren } from "react"

import { Card } from "@/components/ui/Card"
import type { Direction } from "@/lib/database/schema"
import type { PeriodStatistics } from "@/lib/statistics/periodStatistics"

import { DirectionSelector } from "./DirectionTotals"
import { HeadlineAmount } from "./HeadlineAmount"
import { useChangeLabel } from "./useChangeLabel"

interface SummaryCardProps extends PropsWithChildren {
  statistics: PeriodStatistics
  direction: Direction
  onSelectDirection: (direction: Direction) => void
}

export function SummaryCard({
  statistics,
  direction,
  onSelectDirection,
  children,
}: SummaryCardProps) {
  const { totals } = statistics
  const changeLabel = useChangeLabel(statistics, "net")
  return (
    <Card className="mx-4 gap-1 px-4 pt-4 pb-3">
      <HeadlineAmount totals={totals} measure="net" caption={changeLabel} />
      <DirectionSelector
        totals={totals}
        selectedDirection={direction}
        onSelect={onSelectDirection}
      />
      {children}
    </Card>
  )
}
