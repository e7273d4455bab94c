import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { calculateTouchRanges, calculateValueAxis } from "@/lib/statistics/chartLayout"
import type { Hue } from "@/lib/theme/hues"

import { BarPlot } from "./BarPlot"
import { toPercentage } from "./percentage"

const MAX_AXIS_TEXT_SCALE = 1.25

export interface ChartBar {
  amountMinor: number
  /** The bar's date and amount. It is unique within the chart. */
  label: string
  /** Null leaves the bar without a label on the horizontal axis. */
  axisLabel: string | null
  onOpen: () => void
}

interface BarChartProps {
  bars: ChartBar[]
  currency: string
  hue: Hue
  /** Shown above the plot while no bar is selected. */
  caption: string | null
  /** Describes the plot to a screen reader. */
  summary: string
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text isTabular variant="caption" color="secondary" maxFontSizeMultiplier={MAX_AXIS_TEXT_SCALE}>
      {text}
    </Text>
  )
}

function DateAxis({ bars }: { bars: ChartBar[] }) {
  return (
    <View aria-hidden className="h-6">
      {bars.map(
        ({ axisLabel }, index) =>
          axisLabel !== null && (
            <View
              key={index}
              className="absolute top-1.5 -ml-5 w-10 items-center"
              style={{ left: toPercentage((index + 0.5) / bars.length) }}
            >
              <AxisLabel text={axisLabel} />
            </View>
          ),
      )}
    </View>
  )
}

/** Proportional spacers keep the value above its bar and inside the chart at any width. */
function SelectedValue({ bar, positionRatio }: { bar: ChartBar; positionRatio: number }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row">
      <View style={{ flexGrow: positionRatio }} />
      <Chip
        isSelected
        label={bar.label}
        aria-label={t("statistics.chart.open", { value: bar.label })}
        trailingIcon={ChevronRight}
        onPress={bar.onOpen}
      />
      <View style={{ flexGrow: 1 - positionRatio }} />
    </View>
  )
}

export function BarChart({ bars, currency, hue, caption, summary }: BarChartProps) {
  const { formatNumber } = useFormatter()
  // Selecting by label drops the selection when the period or its amounts change.
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null)
  const selectedBar = bars.find(bar => bar.label === selectedLabel)
  const values = bars.map(bar => bar.amountMinor)
  const axis = calculateValueAxis({ currency, amountMinor: Math.max(...values) })

  return (
    <View className="gap-2.5">
      <View className="min-h-9 justify-center">
        {selectedBar ? (
          <SelectedValue
            bar={selectedBar}
            positionRatio={bars.indexOf(selectedBar) / bars.length}
          />
        ) : (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      <View className="flex-row gap-1.5">
        <View className="flex-1">
          <View accessible role="img" aria-label={summary}>
            <BarPlot
              values={values}
              axis={axis}
              hue={hue}
              selectedIndex={selectedBar ? bars.indexOf(selectedBar) : null}
            />
          </View>
          <DateAxis bars={bars} />
          {calculateTouchRanges(values).map(({ barIndex, start, end }) => {
            const bar = bars[barIndex]
            return (
              bar && (
                <Touchable
                  key={barIndex}
                  aria-label={bar.label}
                  accessibilityState={{ selected: bar === selectedBar }}
                  onPress={() => (bar === selectedBar ? bar.onOpen() : setSelectedLabel(bar.label))}
                  className="absolute inset-y-0"
                  style={{
                    left: toPercentage(start / bars.length),
                    width: toPercentage((end - start) / bars.length),
                  }}
                />
              )
            )
          })}
        </View>
        <View aria-hidden className="-mt-2 mb-4 flex-col-reverse items-end justify-between">
          {axis.ticks.map(tick => (
            <AxisLabel key={tick} text={formatNumber(tick)} />
          ))}
        </View>
      </View>
    </View>
  )
}
