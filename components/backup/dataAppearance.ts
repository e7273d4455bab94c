import Archive from "lucide-react-native/icons/archive"
import ArchiveRestore from "lucide-react-native/icons/archive-restore"
import Download from "lucide-react-native/icons/download"
import HardDrive from "lucide-react-native/icons/hard-drive"
import Upload from "lucide-react-native/icons/upload"

import type { IconAppearance } from "@/components/ui/IconTile"

export const DATA_APPEARANCES = {
  backup: { icon: Archive, hue: "green" },
  restore: { icon: ArchiveRestore, hue: "teal" },
  import: { icon: Download, hue: "blue" },
  export: { icon: Upload, hue: "orange" },
  storage: { icon: HardDrive, hue: "violet" },
} satisfies Record<string, IconAppearance>
