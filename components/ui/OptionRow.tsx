import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"

import { Icon } from "./Icon"
import { ListRow } from "./ListRow"

interface OptionRowProps {
  title: string
  subtitle?: string
  leading?: ReactNode
  isSelected: boolean
  onPress: () => void
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, ...props }: OptionRowProps) {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      isEmphasized={isSelected}
      accessory={isSelected && <Icon icon={Check} size={20} strokeWidth={2.5} />}
    />
  )
}
