import { useVideoPlayer, VideoView } from "expo-video"
import { useEffect } from "react"
import { StyleSheet } from "react-native"

import type { VideoPlayerProps } from "@/lib/services/mediaPlayback"

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } })

export function VideoPlayer({ uri, label, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(uri)

  useEffect(() => {
    player.play()
  }, [player])
  useEffect(() => {
    if (player.status === "error") onError()
    const subscription = player.addListener("statusChange", ({ status }) => {
      if (status === "error") onError()
    })
    return () => subscription.remove()
  }, [player, onError])

  return (
    <VideoView
      nativeControls
      player={player}
      accessibilityLabel={label}
      contentFit="contain"
      // Android's default surface ignores the clipping and fading of the views around it.
      surfaceType="textureView"
      style={styles.video}
    />
  )
}
