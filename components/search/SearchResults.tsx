import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { MemoRow } from "@/components/memos/MemoRow"
import { PagedMemoList } from "@/components/memos/PagedMemoList"
import { useRootNavigation } from "@/components/navigation/routes"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

export function SearchResults() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const filter = useDeferredMemoFilter()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const title = t(isFilterActive(filter) ? "filter.results" : "filter.allMemos")

  return (
    <PagedMemoList
      filter={filter}
      bottomInset={Math.max(insets.bottom, keyboardHeight)}
      getGroupId={() => "results"}
      getGroupTitle={() => title}
      renderRow={(memo, query) => (
        <MemoRow
          memo={memo}
          query={query}
          onPress={() => {
            Keyboard.dismiss()
            navigation.navigate("Editor", { memoKey: memo.key })
          }}
        />
      )}
    />
  )
}
