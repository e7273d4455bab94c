import FileText from "lucide-react-native/icons/file-text"
import Table from "lucide-react-native/icons/table"

import { exportAmountsCsv } from "@/lib/export/csvExport"
import { exportMarkdown } from "@/lib/export/markdownExport"

export const EXPORT_FORMATS = {
  markdown: { appearance: { icon: FileText, hue: "blue" }, writeExport: exportMarkdown },
  csv: { appearance: { icon: Table, hue: "green" }, writeExport: exportAmountsCsv },
} as const

export type ExportFormat = keyof typeof EXPORT_FORMATS
