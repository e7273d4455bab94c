import { Icon, type IconComponent } from "./Icon"
import { ListRow } from "./ListRow"

interface MenuRowProps {
  icon: IconComponent
  title: string
  isDestructive?: boolean
  onPress: () => void
}

export function MenuRow({ icon, ...props }: MenuRowProps) {
  const color = props.isDestructive ? "red-text" : "foreground"
  return <ListRow {...props} leading={<Icon icon={icon} size={20} color={color} />} />
}
