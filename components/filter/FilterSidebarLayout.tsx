import { useAtomValue } from "jotai"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useIsTablet } from "@/components/ui/useIsTablet"
import { isSelectionModeAtom } from "@/lib/memos/selectionState"
import { useTagTree } from "@/lib/tags/tagQueries"

import { FilterFields } from "./FilterFields"
import { FilterPills } from "./FilterPills"

function FilterSidebar({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation()
  const hasTags = Boolean(useTagTree().data?.roots.length)
  return (
    <View
      aria-hidden={isDisabled}
      className={mergeClassNames("w-1/3 min-w-75", isDisabled && "opacity-40")}
      style={{ pointerEvents: isDisabled ? "none" : "auto" }}
    >
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pt-3 pb-4 pl-4">
        {hasTags && <SectionHeader title={t("tags.title")} className="pt-1" />}
        <FilterFields />
      </ScrollView>
    </View>
  )
}

/** Shows the shared filter as pills above `children`, and on a tablet also as a sidebar. */
export function FilterSidebarLayout({ children }: PropsWithChildren) {
  const isTablet = useIsTablet()
  // A new filter could hide selected memos, which a bulk action would then change unseen.
  const isSelectionMode = useAtomValue(isSelectionModeAtom)
  return (
    <View className="flex-1 flex-row">
      {isTablet && <FilterSidebar isDisabled={isSelectionMode} />}
      <View className="flex-1">
        {!isSelectionMode && <FilterPills />}
        {children}
      </View>
    </View>
  )
}
