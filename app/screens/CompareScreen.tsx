import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { ComparePane } from "@/components/compare/ComparePane"
import { calculatePaneLayout } from "@/components/compare/paneLayout"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"

const PANE_MARGIN = 8

export function CompareScreen({ route }: RootScreenProps<"Compare">) {
  const { t } = useTranslation()
  const { width, height } = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  const { isSideBySide, isHeaderHidden } = calculatePaneLayout({
    width,
    height,
    topInset: insets.top,
    keyboardHeight,
  })
  const paddingBottom = Math.max(insets.bottom, PANE_MARGIN)
  // A stable `id` keeps each input mounted, with its cursor, across a swap or a rotation.
  const [panes, setPanes] = useState(() =>
    [0, 1].map(id => ({ id, memoKey: route.params.memoKeys[id] })),
  )

  return (
    <Screen isWide>
      {!isHeaderHidden && (
        <ScreenHeader title={t("more.compare")} tipsScreenId="compare">
          <IconButton
            icon={isSideBySide ? ArrowLeftRight : ArrowUpDown}
            label={t("compare.swap")}
            disabled={panes.every(pane => pane.memoKey === undefined)}
            onPress={() => setPanes(panes.toReversed())}
          />
        </ScreenHeader>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        // The view is measured from below the top inset, and the keyboard covers the bottom one.
        keyboardVerticalOffset={insets.top - paddingBottom + PANE_MARGIN}
        style={{ flex: 1 }}
      >
        <View
          className="flex-1 gap-2.5 px-4"
          style={{ flexDirection: isSideBySide ? "row" : "column", paddingBottom }}
        >
          {panes.map(({ id, memoKey }, index) => (
            <ComparePane
              key={id}
              memoKey={memoKey}
              excludedKey={panes.find(pane => pane.id !== id)?.memoKey}
              emptyLabel={t(index === 0 ? "compare.chooseFirst" : "compare.chooseSecond")}
              hasDismissButton={isHeaderHidden}
              onChangeMemo={pickedKey => setPanes(panes.with(index, { id, memoKey: pickedKey }))}
            />
          ))}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  )
}
