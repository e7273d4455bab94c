import { useState, type ComponentProps, type PropsWithChildren } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { CardFanIllustration } from "./CardFanIllustration"
import { mergeClassNames } from "./classNames"
import { IconTile } from "./IconTile"
import { Text } from "./Text"
import { useIsShortWindow } from "./useIsShortWindow"

/** At 100% text size. In a shorter window, the illustration would push the action out of view. */
const MIN_STACKED_WINDOW_HEIGHT = 600
const MIN_SIDE_BY_SIDE_WIDTH = 640
const MAX_TEXT_WIDTH = 320

interface EmptyStateProps extends PropsWithChildren {
  illustration: ComponentProps<typeof CardFanIllustration>
  title: string
  message: string
}

/** Fills its parent with an illustration, one sentence and, as `children`, the action to take. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const frame = useSafeAreaFrame()
  const { fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(frame.width)
  const isSideBySide = useIsShortWindow() && width >= MIN_SIDE_BY_SIDE_WIDTH
  const hasIllustration = isSideBySide || frame.height / fontScale >= MIN_STACKED_WINDOW_HEIGHT

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-6 py-4"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View
        className={mergeClassNames(
          "items-center justify-center gap-x-12",
          hasIllustration ? "gap-y-2" : "gap-y-4",
          isSideBySide && "flex-row",
        )}
      >
        {hasIllustration ? (
          <CardFanIllustration {...illustration} />
        ) : (
          <IconTile {...illustration.center} size={56} />
        )}
        <View
          className="w-full items-center gap-1.5"
          style={{ maxWidth: isSideBySide ? MAX_TEXT_WIDTH : MAX_TEXT_WIDTH * fontScale }}
        >
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="secondary" className="text-center">
            {message}
          </Text>
          <View className="max-w-full min-w-56 gap-2 pt-4">{children}</View>
        </View>
      </View>
    </ScrollView>
  )
}
