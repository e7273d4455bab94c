import { FlashList } from "@shopify/flash-list"
import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { SkippedItem } from "@/lib/importing/importItem"

import { SkippedItemRow } from "./SkippedItemRow"

interface StepLayoutProps extends PropsWithChildren {
  /** Listed below `children`. There can be thousands of items. */
  skipped?: { title: string; items: SkippedItem[] }
  mainAction: ReactNode
}

export function StepLayout({ skipped, mainAction, children }: StepLayoutProps) {
  const insets = useSafeAreaInsets()
  const { formatNumber } = useFormatter()
  const items = skipped?.items ?? []
  return (
    <>
      <FlashList
        data={items}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View className="px-4">{children}</View>}
        ListFooterComponent={<View className="h-4" />}
        renderItem={({ item, index }) => (
          <GroupedListItem
            header={
              skipped && <SectionHeader title={skipped.title} detail={formatNumber(items.length)} />
            }
            isFirstInGroup={index === 0}
            isLastInGroup={index === items.length - 1}
          >
            <SkippedItemRow item={item} />
          </GroupedListItem>
        )}
      />
      <View className="px-4 pt-2" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
        {mainAction}
      </View>
    </>
  )
}
