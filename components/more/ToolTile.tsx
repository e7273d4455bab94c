import { mergeClassNames } from "@/components/ui/classNames"
import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

interface ToolTileProps extends IconAppearance {
  label: string
  onPress: () => void
}

export function ToolTile({ label, onPress, ...appearance }: ToolTileProps) {
  const isLargeText = useIsLargeText()
  const isRow = useIsShortWindow() || isLargeText
  return (
    <Touchable
      onPress={() => onPress()}
      className={mergeClassNames(
        "grow gap-3 rounded-card bg-card p-3.5 pr-2",
        isLargeText ? "basis-full" : "basis-22",
        isRow && "flex-row items-center py-2.5",
      )}
    >
      <IconTile {...appearance} />
      <Text variant="label" weight="semibold" className="shrink">
        {label}
      </Text>
    </Touchable>
  )
}
