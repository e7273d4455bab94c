import { useTranslation } from "react-i18next"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { DATE_ORDERS, parseWrittenDate } from "@/lib/dates/writtenDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { listAllCells } from "@/lib/importing/csv/csvColumns"
import { findAmbiguousCell } from "@/lib/importing/csv/dateCell"

import { listSeparatorOptions, type CsvMappingProps } from "./csvOptions"

export function DateOrderQuestion({ table, mapping, onChange }: CsvMappingProps) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const value = findAmbiguousCell(listAllCells(table, mapping.roles.date))
  const candidates = parseWrittenDate(value)?.candidates
  return (
    <>
      <SectionHeader title={t("importing.csv.dateQuestion", { value })} />
      <ListGroup className="border-2 border-brand">
        {DATE_ORDERS.map(dateOrder => {
          const date = candidates?.[dateOrder]
          return date ? (
            <ListRow
              key={dateOrder}
              hasChevron
              isEmphasized
              title={formatDate(date, "long")}
              value={t(`importing.csv.dateOrders.${dateOrder}`)}
              onPress={() => onChange({ ...mapping, dateOrder })}
            />
          ) : null
        })}
      </ListGroup>
    </>
  )
}

export function DecimalSeparatorQuestion({ mapping, onChange }: CsvMappingProps) {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader title={t("importing.csv.decimalQuestion")} />
      <ListGroup className="border-2 border-brand">
        {listSeparatorOptions(t).map(({ value, label }) => (
          <ListRow
            key={value}
            hasChevron
            isEmphasized
            title={label}
            onPress={() => onChange({ ...mapping, decimalSeparator: value })}
          />
        ))}
      </ListGroup>
    </>
  )
}
