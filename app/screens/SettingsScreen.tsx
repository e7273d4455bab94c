import { useTranslation } from "react-i18next"

import { LandscapeColumns } from "@/components/layout/LandscapeColumns"
import { LockSettings } from "@/components/lock/LockSettings"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { NotificationSettings } from "@/components/schedules/NotificationSettings"
import { AppearanceSettings } from "@/components/settings/AppearanceSettings"
import { MemoSettings } from "@/components/settings/MemoSettings"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"

export function SettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} tipsScreenId="settings" />
      <ScreenScrollView>
        <LandscapeColumns>
          <>
            <MemoSettings />
            <AppearanceSettings />
          </>
          <>
            <NotificationSettings />
            <LockSettings />
          </>
        </LandscapeColumns>
      </ScreenScrollView>
    </Screen>
  )
}
