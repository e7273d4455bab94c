import CircleMinus from "lucide-react-native/icons/circle-minus"
import GripVertical from "lucide-react-native/icons/grip-vertical"
import Heading from "lucide-react-native/icons/heading"
import TextAlignStart from "lucide-react-native/icons/text-align-start"
import { useTranslation } from "react-i18next"
import { View, type AccessibilityActionEvent } from "react-native"
import Sortable from "react-native-sortables"

import { Thumbnail } from "@/components/attachments/Thumbnail"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Divider } from "@/components/ui/Divider"
import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { IconTile } from "@/components/ui/IconTile"
import { ICON_ROW_INSET } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { createExcerpt } from "@/lib/memos/content"
import { getHeadingText } from "@/lib/pdf/headings"
import type { PdfBlock } from "@/lib/pdf/pdfBlocks"

function BlockTile({ block }: { block: PdfBlock }) {
  if (block.kind === "image") return <Thumbnail path={block.image.fileUri} width={36} />
  const { hue } = TEMPLATE_APPEARANCES[block.memo.template]
  return <IconTile icon={block.kind === "heading" ? Heading : TextAlignStart} hue={hue} />
}

function useBlockLabels(block: PdfBlock): { title: string; subtitle: string } {
  const { t } = useTranslation()
  const memoTitle = getHeadingText(block.memo, useFormatter().formatDate)
  switch (block.kind) {
    case "heading":
      return { title: memoTitle, subtitle: t("pdf.heading") }
    case "paragraph":
      return { title: createExcerpt(block.text).replace(/\s+/g, " "), subtitle: memoTitle }
    case "image":
      return {
        title: t(block.image.kind === "drawing" ? "pdf.drawing" : "pdf.photo"),
        subtitle: memoTitle,
      }
  }
}

interface BlockRowProps {
  block: PdfBlock
  index: number
  blockCount: number
  onMove: (toIndex: number) => void
  onRemove: () => void
}

export function BlockRow({ block, index, blockCount, onMove, onRemove }: BlockRowProps) {
  const { t } = useTranslation()
  const { title, subtitle } = useBlockLabels(block)
  const moves = [
    { name: "moveUp", label: t("pdf.moveUp"), toIndex: Math.max(0, index - 1) },
    { name: "moveDown", label: t("pdf.moveDown"), toIndex: Math.min(blockCount - 1, index + 1) },
    { name: "moveToStart", label: t("pdf.moveToStart"), toIndex: 0 },
  ].filter(move => move.toIndex !== index)

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName)
    if (move) onMove(move.toIndex)
    else if (nativeEvent.actionName === "remove") onRemove()
  }

  return (
    <View className="flex-row items-center rounded-control bg-card">
      <View
        accessible
        accessibilityActions={[
          ...moves.map(({ name, label }) => ({ name, label })),
          { name: "remove", label: t("common.remove") },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        className="min-h-15 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5"
      >
        <BlockTile block={block} />
        <View className="flex-1">
          <Text
            variant="label"
            weight={block.kind === "heading" ? "semibold" : "normal"}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </View>
      <IconButton
        icon={CircleMinus}
        label={t("pdf.removeBlock", { title })}
        color="secondary"
        onPress={onRemove}
      />
      <Sortable.Handle>
        <View testID="drag-handle" className="h-15 w-11 justify-center pl-1.5">
          <Icon icon={GripVertical} size={20} color="secondary" />
        </View>
      </Sortable.Handle>
      {index > 0 && (
        <View className="absolute inset-x-0 top-0">
          <Divider inset={ICON_ROW_INSET} />
        </View>
      )}
    </View>
  )
}
