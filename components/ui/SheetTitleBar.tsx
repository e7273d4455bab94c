import type { ReactNode } from "react"
import { View } from "react-native"

import { FieldError } from "./FieldError"
import { MAX_TITLE_FONT_SCALE } from "./fontScale"
import { Text } from "./Text"
import { useIsShortWindow } from "./useIsShortWindow"

interface SheetTitleBarProps {
  title: string
  errorMessage?: string | null
  action: ReactNode
  searchField: ReactNode
}

export function SheetTitleBar({ title, errorMessage, action, searchField }: SheetTitleBarProps) {
  const isSingleRow = useIsShortWindow()
  // The keys keep the field mounted, with its text, when a rotation reorders the slots.
  const slots = [
    <View key="action" className="-mr-2 min-h-11 flex-row items-center">
      {action}
    </View>,
    searchField ? (
      <View key="searchField" className={isSingleRow ? "grow basis-1/3" : "w-full"}>
        {searchField}
      </View>
    ) : null,
  ]
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {errorMessage ? (
        <View className="flex-1 pl-1">
          <FieldError message={errorMessage} />
        </View>
      ) : (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className="min-w-0 grow basis-1/3 pl-1"
        >
          {title}
        </Text>
      )}
      {isSingleRow ? slots.toReversed() : slots}
    </View>
  )
}
