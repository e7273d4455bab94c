import { useTranslation } from "react-i18next"

import { OptionSettingRow } from "@/components/settings/OptionSettingRow"
import { ListGroup } from "@/components/ui/ListGroup"
import type { CsvColumn } from "@/lib/importing/csv/csvColumns"
import { assignColumn } from "@/lib/importing/csv/csvMapping"
import { takeCharacters } from "@/lib/text/characters"

import type { CsvMappingProps } from "./csvOptions"

const EDITABLE_ROLES = [
  "date",
  "description",
  "amount",
  "debit",
  "credit",
  "direction",
  "currency",
  "category",
  "note",
  "tags",
] as const
const MAX_LABEL_LENGTH = 32

export function CsvColumnGroup({ table, mapping, onChange }: CsvMappingProps) {
  const { t } = useTranslation()

  function formatColumnLabel({ index, name, values }: CsvColumn): string {
    const label = name || values[0]
    return label
      ? t("importing.csv.column", {
          number: index + 1,
          name: takeCharacters(label, MAX_LABEL_LENGTH),
        })
      : t("importing.csv.emptyColumn", { number: index + 1 })
  }

  const options = [
    { value: undefined, label: t("importing.csv.noColumn") },
    ...mapping.columns.map(column => ({ value: column, label: formatColumnLabel(column) })),
  ]
  return (
    <ListGroup>
      {EDITABLE_ROLES.map(role => (
        <OptionSettingRow<CsvColumn | undefined>
          key={role}
          title={t(`importing.csv.roles.${role}`)}
          options={options}
          value={mapping.roles[role]}
          onChange={column => onChange(assignColumn(table, mapping, role, column))}
        />
      ))}
    </ListGroup>
  )
}
