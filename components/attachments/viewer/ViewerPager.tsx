import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import type { Attachment } from "@/lib/attachments/attachmentRepository"

import { getAttachmentName } from "../attachmentAppearance"
import type { PageSize } from "./pageProps"
import { ViewerPage } from "./ViewerPage"

export interface AttachmentSelection {
  attachments: Attachment[]
  index: number
  onChangeIndex: (index: number) => void
}

function PageList({
  attachments,
  index,
  onChangeIndex,
  size,
}: AttachmentSelection & { size: PageSize }) {
  const { t } = useTranslation()
  const listRef = useRef<FlatList<Attachment>>(null)
  const scrolledIndexRef = useRef(index)
  const [initialIndex] = useState(index)
  const [lockingAttachmentId, setLockingAttachmentId] = useState<string | null>(null)

  useEffect(() => {
    if (scrolledIndexRef.current === index) return
    scrolledIndexRef.current = index
    listRef.current?.scrollToIndex({ index, animated: false })
  }, [index])

  function handleScroll(offsetX: number): void {
    const scrolledIndex = Math.round(offsetX / size.width)
    if (scrolledIndex === scrolledIndexRef.current || !attachments[scrolledIndex]) return
    scrolledIndexRef.current = scrolledIndex
    onChangeIndex(scrolledIndex)
  }

  if (lockingAttachmentId !== null && lockingAttachmentId !== attachments[index]?.id) {
    setLockingAttachmentId(null)
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      data={attachments}
      scrollEnabled={lockingAttachmentId === null}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={Math.min(initialIndex, attachments.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={16}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: size.width,
        offset: size.width * itemIndex,
      })}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
      renderItem={({ item, index: itemIndex }) => (
        <View aria-hidden={itemIndex !== index} className="overflow-hidden" style={size}>
          <ViewerPage
            attachment={item}
            name={getAttachmentName(item, itemIndex, attachments.length, t)}
            size={size}
            isActive={itemIndex === index}
            onLockPaging={isLocked => setLockingAttachmentId(isLocked ? item.id : null)}
          />
        </View>
      )}
    />
  )
}

export function ViewerPager(selection: AttachmentSelection) {
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const [height, setHeight] = useState(frame.height)
  const width = frame.width - insets.left - insets.right

  return (
    <View className="flex-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {/* After a rotation, the old scroll offset would belong to another page. */}
      <PageList key={width} {...selection} size={{ width, height }} />
    </View>
  )
}
