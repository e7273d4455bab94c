import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import { useContext, useEffect, useState, type PropsWithChildren, type ReactNode } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClassNames } from "./classNames"
import { SheetContext } from "./sheetContext"
import { SheetTitleBar } from "./SheetTitleBar"

/** With less height above the keyboard, a pinned footer would cover the focused field. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 400
const MIN_BOTTOM_INSET = 16
const ESTIMATED_HEADER_HEIGHT = 52
const ESTIMATED_FOOTER_HEIGHT = 64

interface SheetBodyProps extends PropsWithChildren {
  title: string
  /** Replaces the title, in a sheet that has no height to spare for an error. */
  titleErrorMessage?: string | null
  /** Shown beside the title, usually a `TipsButton`. */
  titleAction?: ReactNode
  /** Stays below the title, or beside it in a short window. */
  searchField?: ReactNode
  /** Stays below the title while the content scrolls. */
  header?: ReactNode
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode
  /** Makes the sheet ask before a dismissal would drop what the user entered. */
  hasUnsavedInput?: boolean
}

export function SheetBody({
  title,
  titleErrorMessage,
  titleAction,
  searchField,
  header,
  footer,
  hasUnsavedInput = false,
  children,
}: SheetBodyProps) {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const visibleHeight = useSafeAreaFrame().height - keyboardHeight
  const bottomInset = Math.max(keyboardHeight > 0 ? 0 : insets.bottom, MIN_BOTTOM_INSET)
  const isFooterPinned =
    Boolean(footer) && (keyboardHeight === 0 || visibleHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER)
  const { maxBodyHeight = Infinity, setHasUnsavedInput } = useContext(SheetContext) ?? {}
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT)
  const [footerHeight, setFooterHeight] = useState(bottomInset + ESTIMATED_FOOTER_HEIGHT)
  const [contentHeight, setContentHeight] = useState(0)
  const paddingBottom = isFooterPinned ? footerHeight : bottomInset
  const isScrollable = headerHeight + contentHeight + paddingBottom > maxBodyHeight - keyboardHeight

  useEffect(() => setHasUnsavedInput?.(hasUnsavedInput), [hasUnsavedInput, setHasUnsavedInput])

  // The sheet sizes itself by the scroll content, so the fixed parts overlay its padding.
  return (
    <View role="dialog" aria-label={title} className="flex-1">
      <View
        className="absolute inset-x-0 top-0 z-10 gap-2 rounded-t-card bg-card px-4 pb-2"
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <SheetTitleBar
          title={title}
          errorMessage={titleErrorMessage}
          action={titleAction}
          searchField={searchField}
        />
        {header}
      </View>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={{ paddingTop: headerHeight, paddingBottom }}>
          <View
            className="gap-3 px-4"
            onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
          >
            {children}
            {!isFooterPinned && footer}
          </View>
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View
          className={mergeClassNames(
            "absolute inset-x-0 bottom-0 gap-2 border-t bg-card px-4 pt-2.75",
            isScrollable ? "border-border" : "border-card",
          )}
          style={{ paddingBottom: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  )
}
