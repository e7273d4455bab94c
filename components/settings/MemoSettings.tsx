import { useTranslation } from "react-i18next"

import { CurrencySheet } from "@/components/money/CurrencySheet"
import {
  TEMPLATE_APPEARANCES,
  TEMPLATE_DISPLAY_ORDER,
} from "@/components/templates/templateAppearance"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useSheet } from "@/components/ui/Sheet"
import { listWeekdays } from "@/lib/dates/epochDay"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { formatCurrencyLabel } from "@/lib/money/currencyNames"
import { useSettings, useUpdateSettings } from "@/lib/settings/settingsQueries"
import { capitalizeFirstLetter } from "@/lib/text/capitalization"

import { OptionSettingRow } from "./OptionSettingRow"

const SUNDAY = 0

export function MemoSettings() {
  const { t } = useTranslation()
  const { formatWeekday, language } = useFormatter()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const [currencySheet, openCurrencySheet] = useSheet()

  return (
    <>
      <SectionHeader title={t("common.tabs.Memos")} />
      <ListGroup>
        <OptionSettingRow
          title={t("settings.defaultTemplate")}
          options={TEMPLATE_DISPLAY_ORDER.map(value => ({
            value,
            label: t(`memos.templates.${value}.name`),
            leading: <IconTile {...TEMPLATE_APPEARANCES[value]} />,
          }))}
          value={settings.defaultTemplate}
          onChange={defaultTemplate => updateSettings.mutate({ defaultTemplate })}
        />
        <ListRow
          hasChevron
          title={t("money.currency")}
          value={formatCurrencyLabel(settings.currency, language)}
          onPress={openCurrencySheet}
        />
        <OptionSettingRow
          title={t("settings.weekStart")}
          options={listWeekdays(SUNDAY).map(value => ({
            value,
            label: capitalizeFirstLetter(formatWeekday(value)),
          }))}
          value={settings.weekStart}
          onChange={weekStart => updateSettings.mutate({ weekStart })}
        />
      </ListGroup>
      <CurrencySheet
        {...currencySheet}
        currency={settings.currency}
        onSelect={currency => updateSettings.mutate({ currency })}
      />
    </>
  )
}
