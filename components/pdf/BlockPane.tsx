import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedRef } from "react-native-reanimated"

import { Skeleton } from "@/components/ui/Skeleton"

import { BlockList } from "./BlockList"
import { NoBlocksState } from "./NoBlocksState"
import type { PdfDocumentState } from "./usePdfDocument"

interface BlockPaneProps {
  state: PdfDocumentState
  /** Scrolls with the blocks. */
  header: ReactNode
  onOpenPicker: () => void
}

export function BlockPane({ state, header, onOpenPicker }: BlockPaneProps) {
  const scrollableRef = useAnimatedRef<Animated.ScrollView>()
  const { blocks } = state.pdfDocument
  const isEmpty = blocks.length === 0
  return (
    <Animated.ScrollView
      ref={scrollableRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
    >
      {header}
      {isEmpty && state.isLoading && <Skeleton />}
      <View className="grow px-4">
        {isEmpty && !state.isLoading && <NoBlocksState onOpenPicker={onOpenPicker} />}
        {!isEmpty && (
          <BlockList blocks={blocks} dispatch={state.dispatch} scrollableRef={scrollableRef} />
        )}
      </View>
    </Animated.ScrollView>
  )
}
