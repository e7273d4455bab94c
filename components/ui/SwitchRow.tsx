import { ListRow } from "./ListRow"
import { Switch } from "./Switch"

interface SwitchRowProps {
  title: string
  subtitle?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      accessory={<Switch isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  )
}
