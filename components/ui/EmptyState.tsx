import type { ComponentProps, PropsWithChildren } from "react"
import { ScrollView, View } from "react-native"

import { CardFanIllustration } from "./CardFanIllustration"
import { Text } from "./Text"

interface EmptyStateProps extends PropsWithChildren {
  illustration: ComponentProps<typeof CardFanIllustration>
  title: string
  message: string
}

/** Fills its parent with a drawing, one sentence and, as `children`, the action to take. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-1.5 px-8 py-6"
    >
      <CardFanIllustration {...illustration} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="max-w-full min-w-56 gap-2 pt-4">{children}</View>
    </ScrollView>
  )
}
