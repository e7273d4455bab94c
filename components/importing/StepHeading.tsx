import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"

interface StepHeadingProps extends PropsWithChildren {
  title: string
  message?: string
}

/** Shows `children`, a picture, above the title. */
export function StepHeading({ title, message, children }: StepHeadingProps) {
  useAnnouncement(title)
  return (
    <View className="items-center gap-1.5 px-2 pt-2 pb-4">
      {children}
      <Text role="heading" variant="heading" className="pt-1.5 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="max-w-96 text-center">
          {message}
        </Text>
      ) : null}
    </View>
  )
}
