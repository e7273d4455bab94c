import type { ComponentProps } from "react"
import { View } from "react-native"

import { Skeleton } from "@/components/ui/Skeleton"

import { BlockList } from "./BlockList"
import { NoBlocksState } from "./NoBlocksState"
import type { PdfDocumentState } from "./usePdfDocument"

interface BlockSectionProps extends Pick<ComponentProps<typeof BlockList>, "scrollableRef"> {
  state: PdfDocumentState
  onOpenPicker: () => void
}

export function BlockSection({ state, scrollableRef, onOpenPicker }: BlockSectionProps) {
  const { blocks } = state.pdfDocument
  if (blocks.length > 0) {
    return <BlockList blocks={blocks} dispatch={state.dispatch} scrollableRef={scrollableRef} />
  }
  if (!state.isLoading) return <NoBlocksState onOpenPicker={onOpenPicker} />
  return (
    <View className="-mx-4">
      <Skeleton />
    </View>
  )
}
