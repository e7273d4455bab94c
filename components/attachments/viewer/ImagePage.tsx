import { useEffect, useRef, useState } from "react"
import { View } from "react-native"
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit"

import { getAspectRatio } from "../attachmentAppearance"
import { StoredImage } from "../StoredImage"
import type { PageProps } from "./pageProps"

const MAX_SCALE = 4
const MIN_ZOOMED_SCALE = 1.01

export function ImagePage({ attachment, name, size, isActive, onLockPaging }: PageProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null)
  const [isZoomed, setIsZoomed] = useState(false)
  const imageSize = fitContainer(getAspectRatio(attachment), size)

  if (isZoomed && !isActive) setIsZoomed(false)
  useEffect(() => {
    if (!isActive) zoomRef.current?.reset(false)
  }, [isActive])

  function handleGestureEnd(): void {
    const isNowZoomed = (zoomRef.current?.getState().scale ?? 1) >= MIN_ZOOMED_SCALE
    setIsZoomed(isNowZoomed)
    onLockPaging(isNowZoomed)
  }

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      // A long screenshot must be able to fill the width.
      maxScale={Math.max(MAX_SCALE, size.width / Math.max(1, imageSize.width))}
      // Until the image is zoomed, a drag belongs to the pager.
      panEnabled={isZoomed}
      onGestureEnd={handleGestureEnd}
    >
      <View accessible role="img" aria-label={name} style={imageSize}>
        <StoredImage isFullSize path={attachment.fileUri} />
      </View>
    </ResumableZoom>
  )
}
