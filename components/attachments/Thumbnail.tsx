import { View } from "react-native"

import { StoredImage } from "./StoredImage"

interface ThumbnailProps {
  path: string
  width: number
  height?: number
}

export function Thumbnail({ path, width, height = width }: ThumbnailProps) {
  return (
    <View className="overflow-hidden rounded-control bg-muted" style={{ width, height }}>
      <StoredImage path={path} />
      {/* Gives a white drawing an edge on a white card. */}
      <View className="absolute inset-0 rounded-control border border-foreground opacity-10" />
    </View>
  )
}
