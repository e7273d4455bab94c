import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"

import type { IconAppearance } from "@/components/ui/IconTile"
import type { Direction } from "@/lib/database/schema"

export const DIRECTION_APPEARANCES: Record<Direction, IconAppearance> = {
  income: { icon: ArrowDownLeft, hue: "green" },
  expense: { icon: ArrowUpRight, hue: "pink" },
}
