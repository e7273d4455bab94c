import { useMemo } from "react"
import { Platform, View } from "react-native"
import Pdf from "react-native-pdf"

import type { PdfPagesProps } from "@/lib/services/mediaPlayback"

const FIT_WIDTH_POLICY = 0
const MIN_ZOOMED_SCALE = 1.05

/** On iOS, the library percent-decodes the path twice, and crashes on a literal "%". */
function encodePercentSigns(uri: string): string {
  return Platform.OS === "ios" ? uri.replaceAll("%25", "%2525") : uri
}

export function PdfPages({
  uri,
  backgroundColor,
  onPageChange,
  onZoomChange,
  onError,
}: PdfPagesProps) {
  // Android reloads the document, and can crash, when a native prop changes during rendering.
  const source = useMemo(() => ({ uri: encodePercentSigns(uri) }), [uri])
  const style = useMemo(() => ({ flex: 1, backgroundColor }), [backgroundColor])

  return (
    <Pdf
      source={source}
      style={style}
      fitPolicy={FIT_WIDTH_POLICY}
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onScaleChanged={scale => onZoomChange?.(scale >= MIN_ZOOMED_SCALE)}
      onError={onError}
    />
  )
}
