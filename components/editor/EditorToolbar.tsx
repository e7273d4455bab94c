import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

const TOOLBAR_MARGIN = 8
const SCREEN_MARGIN = 16
/** Seven buttons of 44 points, with the border and the padding. */
const MIN_TOOLBAR_WIDTH = 312
const MAX_TOOLBAR_WIDTH = 420
/** The space that scroll content keeps free for the toolbar. */
export const TOOLBAR_CLEARANCE = 84

/** Floats above the home bar, or above the keyboard while that is open. */
export function EditorToolbar({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const bottom = Math.max(useSafeAreaInsets().bottom, TOOLBAR_MARGIN)
  const availableWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN
  const width = Math.min(Math.max(availableWidth, MIN_TOOLBAR_WIDTH), MAX_TOOLBAR_WIDTH)
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - TOOLBAR_MARGIN }}
      style={{ position: "absolute", bottom, alignSelf: "center", width }}
    >
      <View
        role="toolbar"
        aria-label={t("editor.toolbar")}
        className="rounded-card border border-border bg-card shadow-lg dark:bg-field"
      >
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerClassName="grow justify-around px-px py-1"
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardStickyView>
  )
}
