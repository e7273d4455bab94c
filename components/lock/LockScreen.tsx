import Lock from "lucide-react-native/icons/lock"
import LockOpen from "lucide-react-native/icons/lock-open"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, Platform, ScrollView, View } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

import { AppIcon } from "@/components/about/AppIcon"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { mergeClassNames } from "@/components/ui/classNames"
import { Icon } from "@/components/ui/Icon"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

import type { AppLock } from "./useAppLock"

// iOS presents the share sheet, Quick Look and full-screen video above the app's root view.
const TopmostLayer = Platform.OS === "ios" ? FullWindowOverlay : Fragment

/** Asks to unlock. While the app is only inactive, it shows the icon alone. */
export function LockScreen({ lock }: { lock: AppLock }) {
  const { t } = useTranslation()
  const isRow = useIsShortWindow()
  // Back would otherwise close a sheet or screen behind the lock.
  useAndroidBack(lock.isLocked, () => BackHandler.exitApp())

  return (
    <TopmostLayer>
      <View className="absolute inset-0">
        <Screen>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName={mergeClassNames(
              "grow justify-center px-8 py-6",
              !isRow && "pb-16",
            )}
          >
            <View
              className={mergeClassNames(
                "items-center justify-center gap-x-14 gap-y-8",
                isRow && "flex-row",
              )}
            >
              <View>
                <AppIcon size={88} />
                <View className="absolute -right-3 -bottom-3 size-11 items-center justify-center rounded-full border-4 border-background bg-foreground">
                  <Icon icon={Lock} size={17} color="card" strokeWidth={2.4} />
                </View>
              </View>
              {lock.isLocked && (
                <View className="w-full max-w-80 gap-5">
                  <View className="gap-1.5">
                    <Text role="heading" variant="title" className="text-center">
                      {t("lock.lockedTitle")}
                    </Text>
                    {!lock.hasUnlockFailed && (
                      <Text color="secondary" className="text-center">
                        {t("lock.lockedMessage")}
                      </Text>
                    )}
                  </View>
                  {lock.hasUnlockFailed && (
                    <Banner
                      isError
                      icon={TriangleAlert}
                      message={t("errors.authenticationFailed")}
                    />
                  )}
                  <Button
                    icon={LockOpen}
                    label={t("lock.unlock")}
                    onPress={() => void lock.requestUnlock()}
                    className="min-w-56 self-center"
                  />
                </View>
              )}
            </View>
          </ScrollView>
        </Screen>
      </View>
    </TopmostLayer>
  )
}
