import { useSetAtom } from "jotai"
import ListChecks from "lucide-react-native/icons/list-checks"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FilterButton } from "@/components/filter/FilterButton"
import { FilterPills } from "@/components/filter/FilterPills"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { SearchButton } from "@/components/search/SearchButton"
import { IconButton } from "@/components/ui/IconButton"
import { memoSelectionAtom } from "@/lib/memos/selectionState"
import { useServices } from "@/lib/services/servicesContext"

export function MemosHeader() {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const setSelection = useSetAtom(memoSelectionAtom)

  function startSelection(): void {
    haptics.playSelection()
    setSelection(new Set())
  }

  return (
    <>
      <ScreenHeader isTab title={t("common.tabs.Memos")} tipsScreenId="list" />
      <View className="flex-row items-center gap-2 px-4 pb-1">
        <SearchButton />
        <FilterButton hasBackground />
        <IconButton
          hasBackground
          icon={ListChecks}
          label={t("selection.select")}
          onPress={startSelection}
        />
      </View>
      <FilterPills />
    </>
  )
}
