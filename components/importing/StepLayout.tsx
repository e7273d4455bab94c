import { FlashList } from "@shopify/flash-list"
import type { PropsWithChildren, ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { SkippedItem } from "@/lib/importing/importItem"

import { SkippedItemRow } from "./SkippedItemRow"

const MAX_CENTERED_ITEM_COUNT = 5

interface StepLayoutProps extends PropsWithChildren {
  /** Listed below `children`. There can be thousands of items. */
  skipped?: { title: string; items: SkippedItem[] }
  /** Centers the content vertically, unless `skipped` is a long list. */
  isCentered?: boolean
  footer: ReactNode
}

export function StepLayout({ skipped, isCentered, footer, children }: StepLayoutProps) {
  const insets = useSafeAreaInsets()
  const { formatNumber } = useFormatter()
  const items = skipped?.items ?? []
  const header = <View className="px-4">{children}</View>

  function renderItem({ item, index }: { item: SkippedItem; index: number }): ReactElement {
    return (
      <GroupedListItem
        header={
          skipped && <SectionHeader title={skipped.title} detail={formatNumber(items.length)} />
        }
        isFirstInGroup={index === 0}
        isLastInGroup={index === items.length - 1}
      >
        <SkippedItemRow item={item} />
      </GroupedListItem>
    )
  }

  return (
    <>
      {isCentered && items.length <= MAX_CENTERED_ITEM_COUNT ? (
        <ScrollView contentContainerClassName="grow justify-center pb-4">
          {header}
          {items.map((item, index) => (
            <View key={index}>{renderItem({ item, index })}</View>
          ))}
        </ScrollView>
      ) : (
        <FlashList
          data={items}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: 16 }}
          ListHeaderComponent={header}
          renderItem={renderItem}
        />
      )}
      <View
        className="items-center border-t border-border px-4 pt-3"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <View className="w-full max-w-96">{footer}</View>
      </View>
    </>
  )
}
