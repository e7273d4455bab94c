import { useTranslation } from "react-i18next"

import { useFormatter } from "@/lib/i18n/formatterContext"
import { isLanguage, LANGUAGE_NAMES, LANGUAGES } from "@/lib/i18n/languages"
import { useSettings, useUpdateSettings } from "@/lib/settings/settingsQueries"

import { OptionSettingRow } from "./OptionSettingRow"

export function LanguageSettingRow() {
  const { t } = useTranslation()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const { systemLanguage } = useFormatter()

  return (
    <OptionSettingRow
      title={t("settings.language")}
      options={[
        {
          value: null,
          label: t("settings.systemLanguage", { name: LANGUAGE_NAMES[systemLanguage] }),
        },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      // A backup from a later version can hold a language that this one lacks.
      value={isLanguage(settings.language) ? settings.language : null}
      onChange={language => updateSettings.mutate({ language })}
    />
  )
}
