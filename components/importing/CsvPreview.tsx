import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { ListGroup } from "@/components/ui/ListGroup"
import { readCsvItems } from "@/lib/importing/csv/csvItems"
import { isCompleteMapping } from "@/lib/importing/csv/csvMapping"
import type { ParsedCsv } from "@/lib/importing/csv/csvSource"
import { isSkippedItem } from "@/lib/importing/importItem"

import { PreviewRow } from "./PreviewRow"
import { SkippedItemRow } from "./SkippedItemRow"

const PREVIEW_ROW_COUNT = 4

export function CsvPreview({ table, mapping }: ParsedCsv) {
  const { t } = useTranslation()
  if (!isCompleteMapping(mapping)) {
    const hasQuestion = !mapping.dateOrder || !mapping.decimalSeparator
    return (
      <Banner
        icon={Info}
        message={t(
          hasQuestion ? "importing.csv.previewUnavailable" : "importing.csv.columnsMissing",
        )}
      />
    )
  }
  const items = [
    ...readCsvItems(
      { ...table, rows: table.rows.slice(0, PREVIEW_ROW_COUNT), summaryRows: [] },
      mapping,
    ),
  ]
  return (
    <ListGroup hasIconRows>
      {items.map((item, index) =>
        isSkippedItem(item) ? (
          <SkippedItemRow key={index} item={item} />
        ) : (
          <PreviewRow key={index} memo={item} />
        ),
      )}
    </ListGroup>
  )
}
