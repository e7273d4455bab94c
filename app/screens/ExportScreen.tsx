import { useTranslation } from "react-i18next"

import { ExportOptions } from "@/components/export/ExportOptions"
import { ExportScope } from "@/components/export/ExportScope"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"

export function ExportScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t("exporting.title")} tipsScreenId="export" />
      <ScreenScrollView>
        <ExportScope />
        <ExportOptions />
        <Text variant="caption" color="secondary" className="px-3.5 pt-3">
          {t("exporting.hint")}
        </Text>
      </ScreenScrollView>
    </Screen>
  )
}
