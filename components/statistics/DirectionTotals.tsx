import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { mergeClassNames } from "@/components/ui/classNames"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { Direction } from "@/lib/database/schema"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getMeasure, type Totals } from "@/lib/statistics/totals"

import { DIRECTION_APPEARANCES } from "./directionAppearance"

const DISPLAY_ORDER: Direction[] = ["income", "expense"]
/** A narrower pane needs smaller icons to keep both totals in one row. */
const MIN_REGULAR_PANE_WIDTH = 360
const ROW_CLASS_NAME = "-mx-2 mt-3 flex-row flex-wrap gap-1"
const TILE_CLASS_NAME =
  "min-h-13 max-w-full min-w-[48%] grow flex-row items-center gap-2 rounded-control px-2 py-1"

interface DirectionSelectorProps {
  totals: Totals
  selectedDirection: Direction
  onSelect: (direction: Direction) => void
}

function DirectionAmount({ totals, direction }: { totals: Totals; direction: Direction }) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const isNarrowPane = usePaneLayout().paneWidth < MIN_REGULAR_PANE_WIDTH
  return (
    <>
      <IconTile isRound size={isNarrowPane ? 22 : 32} {...DIRECTION_APPEARANCES[direction]} />
      <View className="shrink">
        <Text variant="caption" color="secondary">
          {t(`statistics.directions.${direction}`)}
        </Text>
        <Text isTabular weight="semibold">
          {formatMoney(getMeasure(totals, direction))}
        </Text>
      </View>
    </>
  )
}

export function DirectionTotals({ totals }: { totals: Totals }) {
  return (
    <View className={ROW_CLASS_NAME}>
      {DISPLAY_ORDER.map(direction => (
        <View key={direction} accessible className={TILE_CLASS_NAME}>
          <DirectionAmount totals={totals} direction={direction} />
        </View>
      ))}
    </View>
  )
}

/** The two totals as the control that selects a direction. */
export function DirectionSelector({ totals, selectedDirection, onSelect }: DirectionSelectorProps) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t("money.direction")} className={ROW_CLASS_NAME}>
      {DISPLAY_ORDER.map(direction => (
        <Touchable
          key={direction}
          role="radio"
          aria-checked={direction === selectedDirection}
          onPress={() => onSelect(direction)}
          className={mergeClassNames(
            TILE_CLASS_NAME,
            direction === selectedDirection && "bg-field",
          )}
        >
          <DirectionAmount totals={totals} direction={direction} />
        </Touchable>
      ))}
    </View>
  )
}
