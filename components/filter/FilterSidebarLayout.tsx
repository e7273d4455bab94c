import { useAtomValue } from "jotai"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useIsTablet } from "@/components/ui/useIsTablet"
import { isSelectionModeAtom } from "@/lib/memos/selectionState"

import { FilterFields } from "./FilterFields"

function FilterSidebar() {
  const { t } = useTranslation()
  // A new filter could hide selected memos, which a bulk action would then change unseen.
  const isDisabled = useAtomValue(isSelectionModeAtom)
  return (
    <View
      aria-hidden={isDisabled}
      className={mergeClassNames("w-1/3 min-w-75", isDisabled && "opacity-40")}
      style={{ pointerEvents: isDisabled ? "none" : "auto" }}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-4 pl-4">
        <SectionHeader title={t("filter.title")} />
        <FilterFields />
      </ScrollView>
    </View>
  )
}

/** Shows the shared filter beside `children` on a tablet. */
export function FilterSidebarLayout({ children }: PropsWithChildren) {
  const isTablet = useIsTablet()
  return (
    <View className="flex-1 flex-row">
      {isTablet && <FilterSidebar />}
      <View className="flex-1">{children}</View>
    </View>
  )
}
