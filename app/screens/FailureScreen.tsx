import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { ErrorState } from "@/components/ui/ErrorState"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { getRootCause } from "@/lib/errors/errorMessage"
import { useServices } from "@/lib/services/servicesContext"
import { useActiveScheme } from "@/lib/theme/useThemeColors"

interface FailureScreenProps {
  kind: "openFailed" | "newerSchema" | "renderFailed"
  error: unknown
  onRetry: () => void
}

/** Replaces the whole app when it cannot start or continue. */
export function FailureScreen({ kind, error, onRetry }: FailureScreenProps) {
  const { t } = useTranslation()
  const { systemUi } = useServices()
  const insets = useSafeAreaInsets()
  const isDark = useActiveScheme() === "dark"
  useEffect(() => systemUi.hideSplashScreen(), [systemUi])

  return (
    <Screen bottomBar={<View style={{ height: insets.bottom }} />}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ErrorState
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
        onRetry={onRetry}
      >
        {kind !== "newerSchema" && (
          <Text
            selectable
            variant="caption"
            color="secondary"
            numberOfLines={6}
            className="max-w-72 pt-3 text-center"
          >
            {t("failures.details", { details: String(getRootCause(error)) })}
          </Text>
        )}
      </ErrorState>
    </Screen>
  )
}
