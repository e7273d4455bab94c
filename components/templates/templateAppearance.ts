import BookOpen from "lucide-react-native/icons/book-open"
import FileText from "lucide-react-native/icons/file-text"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import Repeat from "lucide-react-native/icons/repeat"
import Wallet from "lucide-react-native/icons/wallet"

import type { IconAppearance } from "@/components/ui/IconTile"
import type { Template } from "@/lib/database/schema"

export const TEMPLATE_APPEARANCES: Record<Template, IconAppearance> = {
  idea: { icon: Lightbulb, hue: "orange" },
  finance: { icon: Wallet, hue: "green" },
  diary: { icon: BookOpen, hue: "pink" },
  general: { icon: FileText, hue: "blue" },
  cycle: { icon: Repeat, hue: "violet" },
}

export const TEMPLATE_DISPLAY_ORDER: Template[] = ["general", "idea", "diary", "finance", "cycle"]
