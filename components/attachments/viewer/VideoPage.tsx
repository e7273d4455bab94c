import { useState } from "react"

import { useIsScreenFocused } from "@/lib/react/screenFocusContext"
import { useServices } from "@/lib/services/servicesContext"

import { StoredImage } from "../StoredImage"
import { UnreadableFileState } from "./FileStates"
import type { PageProps } from "./pageProps"

export function VideoPage({ attachment, uri, name, isActive }: PageProps) {
  const { VideoPlayer } = useServices()
  const isFocused = useIsScreenFocused()
  const [hasError, setHasError] = useState(false)

  if (hasError) return <UnreadableFileState />
  if (isActive && isFocused) {
    return <VideoPlayer uri={uri} label={name} onError={() => setHasError(true)} />
  }
  return attachment.posterUri ? <StoredImage isFullSize path={attachment.posterUri} /> : null
}
