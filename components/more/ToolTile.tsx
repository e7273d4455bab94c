import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

interface ToolTileProps extends IconAppearance {
  label: string
  onPress: () => void
}

export function ToolTile({ label, onPress, ...appearance }: ToolTileProps) {
  return (
    <Touchable onPress={onPress} className="grow basis-22 gap-3 rounded-card bg-card p-3.5 pr-2">
      <IconTile {...appearance} />
      <Text variant="label" weight="semibold">
        {label}
      </Text>
    </Touchable>
  )
}
