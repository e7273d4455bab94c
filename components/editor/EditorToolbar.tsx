import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View, type ViewStyle } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { useToolbarPlacement, type ToolbarPlacement } from "./toolbarPlacement"

const FLOATING_MARGIN = 8
const SCREEN_MARGIN = 16
const MAX_FLOATING_WIDTH = 420
/** Between the template's icon and the save status of `EditorHeader`. */
const HEADER_POSITION = { top: 2, left: 96, right: 190 }

const CLASS_NAMES: Record<ToolbarPlacement, string> = {
  floating: "rounded-card border border-border bg-card shadow-lg dark:border-thumb dark:bg-field",
  docked: "border-t border-border bg-card",
  header: "w-full max-w-90 self-center",
}

/** Stays above the keyboard. Every placement has the same tree, so a rotation keeps a recording. */
export function EditorToolbar({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const placement = useToolbarPlacement()
  const insets = useSafeAreaInsets()
  const bottom = Math.max(insets.bottom, FLOATING_MARGIN)
  const width = Math.min(useSafeAreaFrame().width - 2 * SCREEN_MARGIN, MAX_FLOATING_WIDTH)
  const isDocked = placement === "docked"
  const positions: Record<ToolbarPlacement, ViewStyle> = {
    floating: { bottom, width, alignSelf: "center" },
    docked: { bottom: 0, left: 0, right: 0 },
    header: HEADER_POSITION,
  }

  return (
    <KeyboardStickyView
      enabled={placement !== "header"}
      offset={{ opened: isDocked ? insets.bottom : bottom - FLOATING_MARGIN }}
      style={{ position: "absolute", ...positions[placement] }}
    >
      <View
        role="toolbar"
        aria-label={t("editor.toolbar")}
        className={CLASS_NAMES[placement]}
        style={{ paddingBottom: isDocked ? insets.bottom : 0 }}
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
