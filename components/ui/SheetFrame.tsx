import BottomSheet from "@gorhom/bottom-sheet"
import { memo, useEffect, useRef, useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, Pressable, StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { CLAMPED_SPRING_CONFIG } from "@/lib/theme/motion"

import { useRequestConfirmation } from "./ConfirmDialog"
import { Overlay } from "./Overlay"
import { SheetContext } from "./sheetContext"

const HANDLE_HEIGHT = 21
const MAX_SHEET_WIDTH = 560
const TOP_MARGIN = 8
/** After a rotation the library ignores a move to position 0, so no sheet reaches it. */
const MIN_SHEET_POSITION = 4
/** Leaves short and horizontal drags to the controls inside the sheet. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-16, 16]

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean
  onClose: () => void
  /** For content whose height changes as the user types. Other sheets fit their content. */
  isFullHeight?: boolean
}

/** Keeps the last content on screen while the sheet animates out. */
const RetainedContent = memo(
  function RetainedContent({ children }: PropsWithChildren<{ isRetained: boolean }>) {
    return children
  },
  (_, nextProps) => nextProps.isRetained,
)

function SheetHandle() {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-[5px] w-9 rounded-full bg-muted dark:bg-thumb" />
    </View>
  )
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />
}

/** The backdrop and the draggable surface of one opening of a `Sheet`. */
export function SheetFrame({ isOpen, onClose, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, height } = useSafeAreaFrame()
  const topInset = insets.top + TOP_MARGIN
  const maxHeight = height - topInset - MIN_SHEET_POSITION
  const requestConfirmation = useRequestConfirmation()
  const sheetRef = useRef<BottomSheet>(null)
  const isClosedByOwnerRef = useRef(false)
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false)
  const snapIndex = useSharedValue(-1)
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, snapIndex.get() + 1) }))

  useEffect(() => {
    if (isOpen) return
    isClosedByOwnerRef.current = true
    Keyboard.dismiss()
    sheetRef.current?.forceClose()
  }, [isOpen])

  function handleClosed(): void {
    // An owner that closed this sheet may have opened another one, which `onClose` would close.
    if (!isClosedByOwnerRef.current) onClose()
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !hasUnsavedInput ||
      (await requestConfirmation({
        title: t("common.discardTitle"),
        message: t("common.discardMessage"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        isDestructive: true,
      }))
    if (canClose) onClose()
  }

  return (
    <Overlay isOpen={isOpen} onDismiss={() => void requestClose()}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={() => void requestClose()}
          className="flex-1 bg-backdrop"
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default VoiceOver reads the whole sheet as one element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={snapIndex}
        animationConfigs={CLAMPED_SPRING_CONFIG}
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        enablePanDownToClose={!hasUnsavedInput}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? [maxHeight] : undefined}
        maxDynamicContentSize={maxHeight}
        topInset={topInset}
        keyboardBlurBehavior="restore"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        onClose={handleClosed}
      >
        <SheetContext value={{ maxBodyHeight: maxHeight - HANDLE_HEIGHT, setHasUnsavedInput }}>
          <RetainedContent isRetained={!isOpen}>{children}</RetainedContent>
        </SheetContext>
      </BottomSheet>
    </Overlay>
  )
}
