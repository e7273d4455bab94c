import Banknote from "lucide-react-native/icons/banknote"
import Briefcase from "lucide-react-native/icons/briefcase"
import Gift from "lucide-react-native/icons/gift"
import HeartPulse from "lucide-react-native/icons/heart-pulse"
import House from "lucide-react-native/icons/house"
import Laptop from "lucide-react-native/icons/laptop"
import Plane from "lucide-react-native/icons/plane"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import ShoppingBag from "lucide-react-native/icons/shopping-bag"
import ShoppingBasket from "lucide-react-native/icons/shopping-basket"
import Ticket from "lucide-react-native/icons/ticket"
import TrainFront from "lucide-react-native/icons/train-front"
import Undo2 from "lucide-react-native/icons/undo-2"
import Utensils from "lucide-react-native/icons/utensils"

import type { IconAppearance } from "@/components/ui/IconTile"
import { findStarterCategoryId, type StarterCategoryId } from "@/lib/money/categories"
import { normalizeName } from "@/lib/text/names"
import { getHueByIndex } from "@/lib/theme/hues"

const STARTER_APPEARANCES: Record<StarterCategoryId, IconAppearance> = {
  food: { icon: Utensils, hue: "orange" },
  transport: { icon: TrainFront, hue: "blue" },
  groceries: { icon: ShoppingBasket, hue: "green" },
  home: { icon: House, hue: "violet" },
  shopping: { icon: ShoppingBag, hue: "pink" },
  health: { icon: HeartPulse, hue: "teal" },
  leisure: { icon: Ticket, hue: "pink" },
  travel: { icon: Plane, hue: "teal" },
  bills: { icon: ReceiptText, hue: "blue" },
  salary: { icon: Briefcase, hue: "green" },
  freelance: { icon: Laptop, hue: "blue" },
  gift: { icon: Gift, hue: "pink" },
  refund: { icon: Undo2, hue: "teal" },
}

export function getCategoryAppearance(category: string): IconAppearance {
  const starterId = findStarterCategoryId(category)
  if (starterId) return STARTER_APPEARANCES[starterId]
  const checksum = Array.from(normalizeName(category)).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  )
  return { icon: Banknote, hue: getHueByIndex(checksum) }
}
