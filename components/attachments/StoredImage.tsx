import { Image } from "expo-image"
import ImageOff from "lucide-react-native/icons/image-off"
import { useState } from "react"
import { StyleSheet, View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { useServices } from "@/lib/services/servicesContext"

interface StoredImageProps {
  /** Relative to the document directory. */
  path: string
  /** Shows the whole image with all its pixels, instead of a cropped, downscaled thumbnail. */
  isFullSize?: boolean
}

/** Fills its parent, which gives it its accessible name. */
export function StoredImage({ path, isFullSize = false }: StoredImageProps) {
  const { fileStore } = useServices()
  // A path rather than a flag, because a list recycles this component for other images.
  const [failedPath, setFailedPath] = useState<string | null>(null)

  if (failedPath === path) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-muted">
        <Icon icon={ImageOff} color="secondary" />
      </View>
    )
  }
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: "none" }}>
      <Image
        source={{ uri: resolveStoredPath(fileStore, path) }}
        recyclingKey={path}
        // The disk cache would keep a copy of a photo after the user has deleted it.
        cachePolicy="memory"
        contentFit={isFullSize ? "contain" : "cover"}
        allowDownscaling={!isFullSize}
        onError={() => setFailedPath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
