import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

const MIN_SPLIT_WIDTH = 660

interface SplitLayoutProps {
  overview: ReactElement
  /** Receives `overview` to show above the list, or null when it has a pane of its own. */
  renderList: (inlineOverview: ReactElement | null) => ReactNode
}

/** Shows an overview beside its list on tablets and in landscape, and above it otherwise. */
export function SplitLayout({ overview, renderList }: SplitLayoutProps) {
  const isSplit = useSafeAreaFrame().width >= MIN_SPLIT_WIDTH
  return (
    <View className="flex-1 flex-row">
      {isSplit && (
        <View className="-mr-4 flex-1">
          <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-4">
            {overview}
          </ScrollView>
        </View>
      )}
      <View className="flex-1">{renderList(isSplit ? null : overview)}</View>
    </View>
  )
}
