import Redo2 from "lucide-react-native/icons/redo-2"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { BrushPalette } from "@/components/drawing/BrushPalette"
import { DrawingCanvas } from "@/components/drawing/DrawingCanvas"
import { useSaveDrawing } from "@/components/drawing/useSaveDrawing"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { useDiscardConfirmation } from "@/components/navigation/useDiscardConfirmation"
import { Button } from "@/components/ui/Button"
import { mergeClassNames } from "@/components/ui/classNames"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { DEFAULT_BRUSH, getStrokeStyle } from "@/lib/drawing/brush"
import { addStroke, EMPTY_DRAWING, redoStroke, undoStroke } from "@/lib/drawing/drawing"

export function DrawingScreen({ route, navigation }: RootScreenProps<"Drawing">) {
  const { t } = useTranslation()
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const saveDrawing = useSaveDrawing(route.params.memoKey)
  const [drawing, setDrawing] = useState(EMPTY_DRAWING)
  const [brush, setBrush] = useState(DEFAULT_BRUSH)
  const hasStrokes = drawing.strokes.length > 0
  const isSaved = saveDrawing.data === true
  const isLandscape = frame.width > frame.height
  const isNarrow = useIsNarrowWindow()
  const hasTitle = !useIsLargeText() && !isNarrow

  useDiscardConfirmation(hasStrokes && !isSaved, {
    title: t("drawing.discardTitle"),
    message: t("common.discardMessage"),
    cancelLabel: t("drawing.keepDrawing"),
  })

  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return (
    <Screen isWide>
      <ScreenHeader
        title={hasTitle ? t("drawing.title") : undefined}
        tipsScreenId="drawing"
        onClose={() => navigation.goBack()}
      >
        {!hasTitle && <View className="flex-1" />}
        <IconButton
          icon={Undo2}
          label={t("common.undo")}
          disabled={!hasStrokes}
          onPress={() => setDrawing(undoStroke)}
        />
        <IconButton
          icon={Redo2}
          label={t("drawing.redo")}
          disabled={drawing.undoneStrokes.length === 0}
          onPress={() => setDrawing(redoStroke)}
        />
        <Button
          isCompact
          maxFontScale={MAX_HEADER_FONT_SCALE}
          label={t("common.save")}
          disabled={!hasStrokes || saveDrawing.isPending || isSaved}
          onPress={() => saveDrawing.mutate(drawing)}
          className="shrink"
        />
      </ScreenHeader>
      <View
        className={mergeClassNames(
          "flex-1 gap-3",
          isLandscape && "flex-row",
          isNarrow ? "px-2" : "px-4",
        )}
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <DrawingCanvas
          drawing={drawing}
          strokeStyle={getStrokeStyle(brush)}
          onAddStroke={(stroke, size) => setDrawing(current => addStroke(current, stroke, size))}
        />
        <BrushPalette brush={brush} isVertical={isLandscape} onChange={setBrush} />
      </View>
    </Screen>
  )
}
