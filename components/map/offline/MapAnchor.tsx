import type { PropsWithChildren } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"

import { toScreenPoint } from "@/lib/map/camera"
import { projectCoordinates, type Size } from "@/lib/map/projection"
import type { Coordinates } from "@/lib/services/locationServices"

import type { MapCamera } from "./useMapCamera"

/** Holds the tallest pin above its center: Android ignores touches outside a parent. */
export const ANCHOR_SIZE = 112

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
})

interface MapAnchorProps extends PropsWithChildren, Pick<MapCamera, "liveCamera"> {
  coordinates: Coordinates
  size: Size
}

/** Keeps `children` centered on `coordinates`, at a constant size, while the map moves. */
export function MapAnchor({ coordinates, liveCamera, size, children }: MapAnchorProps) {
  const point = projectCoordinates(coordinates)
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toScreenPoint(point, liveCamera.get(), size)
    return { transform: [{ translateX: x }, { translateY: y }] }
  })
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, positionStyle]}>
      {children}
    </Animated.View>
  )
}
