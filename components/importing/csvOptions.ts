import type { TFunction } from "i18next"

import type { DecimalSeparator } from "@/lib/importing/csv/amountCell"
import type { CsvMapping } from "@/lib/importing/csv/csvMapping"
import type { ParsedCsv } from "@/lib/importing/csv/csvSource"

export interface CsvMappingProps extends ParsedCsv {
  onChange: (mapping: CsvMapping) => void
}

export function listSeparatorOptions(t: TFunction): { value: DecimalSeparator; label: string }[] {
  return [
    { value: ".", label: t("importing.csv.decimalPoint") },
    { value: ",", label: t("importing.csv.decimalComma") },
  ]
}
