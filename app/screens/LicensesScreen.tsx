import { useTranslation } from "react-i18next"

import { LicenseList } from "@/components/about/LicenseList"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Screen } from "@/components/ui/Screen"

export function LicensesScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t("about.licenses")} tipsScreenId="licenses" />
      <LicenseList />
    </Screen>
  )
}
