import Eraser from "lucide-react-native/icons/eraser"
import PenLine from "lucide-react-native/icons/pen-line"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Touchable } from "@/components/ui/Touchable"
import { PEN_COLORS, PEN_WIDTHS, type Brush } from "@/lib/drawing/brush"

/** Keeps the dot of the finest pen visible. */
const DOT_PADDING = 3

interface BrushPaletteProps {
  brush: Brush
  /** Stands beside the canvas instead of below it. */
  isVertical: boolean
  onChange: (brush: Brush) => void
}

function ColorSwatches({ brush, isVertical, onChange }: BrushPaletteProps) {
  const { t } = useTranslation()
  return (
    <View
      role="radiogroup"
      aria-label={t("drawing.color")}
      className={mergeClassNames("flex-row", isVertical && "flex-wrap justify-center")}
    >
      {PEN_COLORS.map(({ name, value }) => {
        const isSelected = brush.tool === "pen" && brush.color === value
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`drawing.colors.${name}`)}
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => onChange({ ...brush, tool: "pen", color: value })}
            className={mergeClassNames(
              "h-11 items-center justify-center",
              isVertical ? "w-11" : "flex-1",
            )}
          >
            <View
              className={mergeClassNames(
                "rounded-full border-2 p-0.5",
                isSelected ? "border-foreground" : "border-transparent",
              )}
            >
              <View
                className="size-8 rounded-full border border-transparent dark:border-secondary"
                style={{ backgroundColor: value }}
              />
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

export function BrushPalette(props: BrushPaletteProps) {
  const { brush, isVertical, onChange } = props
  const { t } = useTranslation()
  return (
    <View
      className={mergeClassNames(
        "gap-2 self-center rounded-card bg-card p-2 shadow-lg",
        isVertical ? "w-50" : "w-full max-w-105",
      )}
    >
      <ColorSwatches {...props} />
      <View className={mergeClassNames("gap-2", !isVertical && "flex-row")}>
        <SegmentedControl<Brush["tool"]>
          label={t("drawing.tool")}
          segments={[
            { value: "pen", label: t("drawing.pen"), icon: PenLine },
            { value: "eraser", label: t("drawing.eraser"), icon: Eraser },
          ]}
          value={brush.tool}
          onChange={tool => onChange({ ...brush, tool })}
          className="grow"
        />
        <SegmentedControl<number>
          label={t("drawing.width")}
          segments={PEN_WIDTHS.map(({ name, value }) => ({
            value,
            label: t(`drawing.widths.${name}`),
            content: (
              <View
                className={mergeClassNames(
                  "rounded-full",
                  value === brush.width ? "bg-foreground" : "bg-secondary",
                )}
                style={{ width: value + DOT_PADDING, height: value + DOT_PADDING }}
              />
            ),
          }))}
          value={brush.width}
          onChange={width => onChange({ ...brush, width })}
          className="grow-2"
        />
      </View>
    </View>
  )
}
