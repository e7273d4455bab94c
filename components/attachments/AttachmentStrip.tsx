import { useRef } from "react"
import Animated, { useAnimatedRef } from "react-native-reanimated"

import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { useAttachments } from "@/lib/attachments/attachmentQueries"
import type { Attachment } from "@/lib/attachments/attachmentRepository"

import { FailedAttachmentTile } from "./FailedAttachmentTile"
import { SortableTiles } from "./SortableTiles"

const TILE_GAP = 8
const CONTENT_STYLE = { gap: TILE_GAP, paddingHorizontal: 16, paddingVertical: 6 }

function TileScroller({ memoKey, attachments }: { memoKey: number; attachments: Attachment[] }) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const failedAttachments = attachments.filter(({ status }) => status === "failed")
  const readyAttachments = attachments.filter(({ status }) => status === "ready")
  const tileCount = failedAttachments.length + readyAttachments.length
  const previousTileCountRef = useRef(tileCount)

  function scrollToNewTile(): void {
    const hasNewTile = tileCount > previousTileCountRef.current
    previousTileCountRef.current = tileCount
    if (!hasNewTile) return
    if (failedAttachments.length > 0) scrollRef.current?.scrollTo({ x: 0 })
    else scrollRef.current?.scrollToEnd()
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
      contentContainerStyle={CONTENT_STYLE}
      onContentSizeChange={scrollToNewTile}
    >
      {/* Failed attachments come first, so that they are visible without scrolling. */}
      {failedAttachments.map(attachment => (
        <FailedAttachmentTile key={attachment.id} attachment={attachment} />
      ))}
      {readyAttachments.length > 0 && (
        <SortableTiles
          memoKey={memoKey}
          attachments={readyAttachments}
          gap={TILE_GAP}
          scrollableRef={scrollRef}
        />
      )}
    </Animated.ScrollView>
  )
}

export function AttachmentStrip({ memoKey }: { memoKey: number }) {
  const query = useAttachments(memoKey)
  if (!query.data) return <QueryErrorBanner query={query} className="mx-4 mt-2" />
  return query.data.length > 0 ? <TileScroller memoKey={memoKey} attachments={query.data} /> : null
}
