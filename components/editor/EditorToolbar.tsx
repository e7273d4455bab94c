import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const TOOLBAR_MARGIN = 8
/** The space that scroll content keeps free for the toolbar. */
export const TOOLBAR_CLEARANCE = 84

/** Floats above the home bar, or above the keyboard while that is open. */
export function EditorToolbar({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const bottom = Math.max(useSafeAreaInsets().bottom, TOOLBAR_MARGIN)
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - TOOLBAR_MARGIN }}
      style={{ position: "absolute", bottom, alignSelf: "center", width: "92%", maxWidth: 420 }}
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
          contentContainerClassName="grow justify-between p-1"
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardStickyView>
  )
}
