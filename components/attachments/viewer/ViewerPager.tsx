import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import type { Attachment } from "@/lib/attachments/attachmentRepository"

import { getAttachmentName } from "../attachmentAppearance"
import { usePageScroll } from "./usePageScroll"
import { ViewerPage } from "./ViewerPage"

export interface AttachmentSelection {
  attachments: Attachment[]
  index: number
  onChangeIndex: (index: number) => void
}

/**
 * Mounts the current page and its neighbors. A virtualized list mounts by scroll offset instead,
 * so a rotation would unmount the page and restart its video.
 */
export function ViewerPager({ attachments, index, onChangeIndex }: AttachmentSelection) {
  const { t } = useTranslation()
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const [height, setHeight] = useState(frame.height)
  const [lockingAttachmentId, setLockingAttachmentId] = useState<string | null>(null)
  const size = { width: frame.width - insets.left - insets.right, height }
  const scrollProps = usePageScroll(index, size.width, onChangeIndex)

  if (lockingAttachmentId !== null && lockingAttachmentId !== attachments[index]?.id) {
    setLockingAttachmentId(null)
  }

  return (
    <View className="flex-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        {...scrollProps}
        horizontal
        pagingEnabled
        scrollEnabled={lockingAttachmentId === null}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
      >
        {attachments.map((attachment, pageIndex) => (
          <View
            key={attachment.id}
            aria-hidden={pageIndex !== index}
            className="overflow-hidden"
            style={size}
          >
            {Math.abs(pageIndex - index) <= 1 && (
              <ViewerPage
                attachment={attachment}
                name={getAttachmentName(attachment, pageIndex, attachments.length, t)}
                size={size}
                isActive={pageIndex === index}
                onLockPaging={isLocked => setLockingAttachmentId(isLocked ? attachment.id : null)}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  )
}
