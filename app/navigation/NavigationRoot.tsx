import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"

import { AttachmentHost } from "@/components/attachments/AttachmentHost"
import { LockGate } from "@/components/lock/LockGate"
import { RecognitionHost } from "@/components/recognition/RecognitionHost"
import { ReminderHost } from "@/components/schedules/ReminderHost"
import { TemplatePickerHost } from "@/components/templates/TemplatePickerHost"
import { ConfirmDialogHost } from "@/components/ui/ConfirmDialog"
import { DatePickerHost } from "@/components/ui/DatePickerHost"
import { OverlayHost } from "@/components/ui/Overlay"
import { ToastHost } from "@/components/ui/Toast"
import { useDeletedTagPruning } from "@/lib/filter/useDeletedTagPruning"
import { useServices } from "@/lib/services/servicesContext"
import { useActiveScheme, useThemeColors } from "@/lib/theme/useThemeColors"

import { RootStack } from "./RootStack"

export function NavigationRoot() {
  const { systemUi } = useServices()
  const { background } = useThemeColors()
  const isDark = useActiveScheme() === "dark"
  const baseTheme = isDark ? DarkTheme : DefaultTheme

  useEffect(() => systemUi.setBackgroundColor(background), [systemUi, background])
  useDeletedTagPruning()

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={systemUi.hideSplashScreen}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <LockGate>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
        <TemplatePickerHost />
        <DatePickerHost />
        <ConfirmDialogHost />
        <AttachmentHost />
        <RecognitionHost />
        <ReminderHost />
        <ToastHost />
      </LockGate>
    </NavigationContainer>
  )
}
