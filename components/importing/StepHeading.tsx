import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

interface StepHeadingProps extends PropsWithChildren {
  title: string
  message?: string
}

/** Shows `children`, an illustration, above the title, or beside it in a short window. */
export function StepHeading({ title, message, children }: StepHeadingProps) {
  const isRow = useIsShortWindow()
  const textClassName = isRow ? undefined : "text-center"
  useAnnouncement(title)
  return (
    <View
      className={
        isRow ? "flex-row items-center justify-center gap-4 pb-3" : "items-center gap-3 p-2 pb-4"
      }
    >
      {children}
      <View className={isRow ? "shrink" : "w-full max-w-96 gap-1.5"}>
        <Text role="heading" variant="heading" className={textClassName}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" className={textClassName}>
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
