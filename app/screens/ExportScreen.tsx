import { useTranslation } from "react-i18next"

import { ExportOptions } from "@/components/export/ExportOptions"
import { ExportScope } from "@/components/export/ExportScope"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Footnote } from "@/components/ui/Footnote"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"

export function ExportScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t("exporting.title")} tipsScreenId="export" />
      <ScreenScrollView>
        <ExportScope />
        <ExportOptions />
        <Footnote>{t("exporting.hint")}</Footnote>
      </ScreenScrollView>
    </Screen>
  )
}
