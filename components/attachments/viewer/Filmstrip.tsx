import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View, type ScrollViewInstance } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { Icon } from "@/components/ui/Icon"
import { Touchable } from "@/components/ui/Touchable"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import {
  ATTACHMENT_APPEARANCES,
  getAttachmentName,
  getThumbnailPath,
} from "../attachmentAppearance"
import { Thumbnail } from "../Thumbnail"
import type { AttachmentSelection } from "./ViewerPager"

const CELL_SIZE = 56
const COMPACT_CELL_SIZE = 44
/** The selection ring and its gap, on both sides. */
const CELL_PADDING = 8
const SIDE_PADDING = 12

function FilmstripThumbnail({ attachment, size }: { attachment: Attachment; size: number }) {
  const { icon, hue } = ATTACHMENT_APPEARANCES[attachment.kind]
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  const path = getThumbnailPath(attachment)
  if (path) return <Thumbnail path={path} width={size} />
  return (
    <View
      className="items-center justify-center rounded-control"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon icon={icon} color={`${hue}-text`} />
    </View>
  )
}

export function Filmstrip({
  attachments,
  index,
  onChangeIndex,
  isCompact,
}: AttachmentSelection & { isCompact: boolean }) {
  const { t } = useTranslation()
  const scrollRef = useRef<ScrollViewInstance>(null)
  const [width, setWidth] = useState(0)
  const cellSize = isCompact ? COMPACT_CELL_SIZE : CELL_SIZE

  useEffect(() => {
    const cellCenter = SIDE_PADDING + (index + 0.5) * cellSize
    if (width > 0) scrollRef.current?.scrollTo({ x: Math.max(0, cellCenter - width / 2) })
  }, [index, cellSize, width])

  return (
    <View className={isCompact ? "max-w-2/3" : "py-3"}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center"
        contentContainerStyle={{ paddingHorizontal: SIDE_PADDING }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {attachments.map((attachment, cellIndex) => (
          <Touchable
            key={attachment.id}
            aria-label={getAttachmentName(attachment, cellIndex, attachments.length, t)}
            accessibilityState={{ selected: cellIndex === index }}
            onPress={() => onChangeIndex(cellIndex)}
            className={mergeClassNames(
              "items-center justify-center rounded-2xl border-2",
              cellIndex === index ? "border-foreground" : "border-transparent",
            )}
            style={{ width: cellSize, height: cellSize }}
          >
            <FilmstripThumbnail attachment={attachment} size={cellSize - CELL_PADDING} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  )
}
