import { useAtomValue, useSetAtom } from "jotai"
import { useDeferredValue } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { SearchFilterRow } from "@/components/search/SearchFilterRow"
import { SearchResults } from "@/components/search/SearchResults"
import { hasOpenOverlayAtom } from "@/components/ui/Overlay"
import { Screen } from "@/components/ui/Screen"
import { SearchField } from "@/components/ui/SearchField"
import {
  filterResetCountAtom,
  memoFilterAtom,
  updateMemoFilterAtom,
} from "@/lib/filter/filterState"

export function SearchScreen() {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const resetCount = useAtomValue(filterResetCountAtom)
  const hasOpenOverlay = useAtomValue(hasOpenOverlayAtom)
  const updateFilter = useSetAtom(updateMemoFilterAtom)
  // The field and the keyboard appear first, and the rows follow.
  const showsResults = useDeferredValue(true, false)

  return (
    <Screen>
      <ScreenHeader tipsScreenId="search">
        <SearchField
          key={resetCount}
          autoFocus={!hasOpenOverlay}
          label={t("filter.search")}
          initialText={filter.query}
          onChangeText={query => updateFilter({ query })}
          className="flex-1"
        />
      </ScreenHeader>
      <SearchFilterRow />
      {showsResults && <SearchResults />}
    </Screen>
  )
}
