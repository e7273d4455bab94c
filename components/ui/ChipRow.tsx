import type { PropsWithChildren } from "react"
import { ScrollView, View } from "react-native"

/** One line of chips that scrolls from edge to edge. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4 py-1"
      >
        {children}
      </ScrollView>
    </View>
  )
}
