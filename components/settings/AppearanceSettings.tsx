import { useTranslation } from "react-i18next"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { THEMES } from "@/lib/database/schema"
import { useSettings, useUpdateSettings } from "@/lib/settings/settingsQueries"

import { LanguageSettingRow } from "./LanguageSettingRow"

export function AppearanceSettings() {
  const { t } = useTranslation()
  const settings = useSettings()
  const isNarrowWindow = useIsNarrowWindow()
  const isLargeText = useIsLargeText()
  const updateSettings = useUpdateSettings()

  return (
    <>
      <SectionHeader title={t("settings.appearance")} />
      <ListGroup>
        <ListRow
          title={t("settings.theme")}
          trailing={
            <SegmentedControl
              label={t("settings.theme")}
              segments={THEMES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
              value={settings.theme}
              className={isNarrowWindow || isLargeText ? "grow" : undefined}
              onChange={theme => updateSettings.mutate({ theme })}
            />
          }
        />
        <LanguageSettingRow />
      </ListGroup>
    </>
  )
}
