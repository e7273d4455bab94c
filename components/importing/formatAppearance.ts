import BookOpen from "lucide-react-native/icons/book-open"
import FileText from "lucide-react-native/icons/file-text"
import Landmark from "lucide-react-native/icons/landmark"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import NotebookText from "lucide-react-native/icons/notebook-text"

import type { IconAppearance } from "@/components/ui/IconTile"
import type { ImportFormat } from "@/lib/importing/importItem"

export const FORMAT_APPEARANCES: Record<ImportFormat, IconAppearance> = {
  dayOne: { icon: BookOpen, hue: "pink" },
  keep: { icon: Lightbulb, hue: "orange" },
  evernote: { icon: NotebookText, hue: "teal" },
  markdown: { icon: FileText, hue: "blue" },
  csv: { icon: Landmark, hue: "green" },
}
