import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { CurrencySheet } from "@/components/money/CurrencySheet"
import { OptionSettingRow } from "@/components/settings/OptionSettingRow"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { useSheet } from "@/components/ui/Sheet"
import { DIRECTIONS } from "@/lib/database/schema"
import { DATE_ORDERS } from "@/lib/dates/writtenDate"

import { listSeparatorOptions, type CsvMappingProps } from "./csvOptions"

export function CsvFormatGroup({
  mapping,
  onChange,
  children,
}: PropsWithChildren<CsvMappingProps>) {
  const { t } = useTranslation()
  const [currencySheet, openCurrencySheet] = useSheet()
  return (
    <>
      <ListGroup>
        <OptionSettingRow
          title={t("importing.csv.dateOrder")}
          options={DATE_ORDERS.map(value => ({
            value,
            label: t(`importing.csv.dateOrders.${value}`),
          }))}
          value={mapping.dateOrder}
          onChange={dateOrder => onChange({ ...mapping, dateOrder })}
        />
        <OptionSettingRow
          title={t("importing.csv.decimalSeparator")}
          options={listSeparatorOptions(t)}
          value={mapping.decimalSeparator}
          onChange={decimalSeparator => onChange({ ...mapping, decimalSeparator })}
        />
        {mapping.roles.amount && (
          <OptionSettingRow
            title={t("importing.csv.positiveDirection")}
            options={DIRECTIONS.map(value => ({ value, label: t(`money.directions.${value}`) }))}
            value={mapping.positiveDirection}
            onChange={positiveDirection => onChange({ ...mapping, positiveDirection })}
          />
        )}
        <ListRow
          hasChevron
          title={t("importing.csv.defaultCurrency")}
          value={mapping.currency}
          onPress={openCurrencySheet}
        />
        {children}
      </ListGroup>
      <CurrencySheet
        {...currencySheet}
        currency={mapping.currency}
        onSelect={currency => onChange({ ...mapping, currency })}
      />
    </>
  )
}
