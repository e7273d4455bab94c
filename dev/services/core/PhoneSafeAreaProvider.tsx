import { useState, type PropsWithChildren } from "react"
import { View } from "react-native"
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
  type Rect,
} from "react-native-safe-area-context"

const NOTCHED_PHONE_INSETS = { top: 50, bottom: 34, left: 0, right: 0 }
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 }
const LANDSCAPE_PHONE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 }
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 }

function getDeviceInsets({ width, height }: Rect): EdgeInsets {
  if (Math.min(width, height) >= 600) return TABLET_INSETS
  if (width > height) return LANDSCAPE_PHONE_INSETS
  return height > 667 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS
}

/** Reports the insets of a device that has the size of the preview. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren) {
  const [frame, setFrame] = useState<Rect | null>(null)
  return (
    <View className="flex-1" onLayout={event => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={getDeviceInsets(frame)}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  )
}
