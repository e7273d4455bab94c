import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"

import { MemoRow } from "@/components/memos/MemoRow"
import { useRootNavigation } from "@/components/navigation/routes"
import { Card } from "@/components/ui/Card"
import { mergeClassNames } from "@/components/ui/classNames"
import { Divider } from "@/components/ui/Divider"
import { IconButton } from "@/components/ui/IconButton"
import { ICON_ROW_INSET } from "@/components/ui/ListGroup"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { Text } from "@/components/ui/Text"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useLoadNextPage } from "@/lib/database/usePagedDatabaseQuery"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { useMemoCountInBounds, useMemosInBounds } from "@/lib/map/mapQueries"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"
import type { GeoBounds } from "@/lib/services/locationServices"

interface MapCalloutProps {
  filter: MemoFilter
  bounds: GeoBounds
  onClose: () => void
}

function RowDivider() {
  return <Divider inset={ICON_ROW_INSET} />
}

/** The card for a tapped pin. Where several memos share the location, it lists them all. */
export function MapCallout({ filter, bounds, onClose }: MapCalloutProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isLargeText = useIsLargeText()
  const query = useMemosInBounds(filter, bounds)
  const loadNextPage = useLoadNextPage(query)
  const memoCount = useMemoCountInBounds(filter, bounds).data ?? 0
  const memos = query.data ?? []
  const title = t("map.memoCount", { count: memoCount })
  useAndroidBack(useIsScreenFocused() && memos.length > 0, onClose)
  useAnnouncement(memoCount > 0 ? title : null)

  if (query.error) return <QueryErrorBanner query={query} />
  if (memos.length === 0) return null
  return (
    <View
      className={mergeClassNames(
        "w-full max-w-md shrink rounded-card border border-border bg-card shadow-lg",
        isLargeText ? "max-h-80" : "max-h-64",
      )}
    >
      <Card className="shrink">
        {memoCount > 1 && (
          <View className="flex-row items-center border-b border-border pr-1 pl-4">
            <Text role="heading" variant="label" weight="semibold" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} color="secondary" label={t("common.close")} onPress={onClose} />
          </View>
        )}
        {/* Unlike FlashList, FlatList takes its height from its rows. */}
        <FlatList
          data={memos}
          keyExtractor={memo => String(memo.key)}
          alwaysBounceVertical={false}
          ItemSeparatorComponent={RowDivider}
          onEndReached={loadNextPage}
          renderItem={({ item: memo }) => (
            <MemoRow
              memo={memo}
              query={filter.query}
              onPress={() => navigation.navigate("Editor", { memoKey: memo.key })}
            />
          )}
        />
      </Card>
    </View>
  )
}
