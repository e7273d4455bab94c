import { useTranslation } from "react-i18next"

import { LocationPicker } from "@/components/location/LocationPicker"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useLatestCoordinates } from "@/lib/location/locationQueries"
import { useStoredMemo } from "@/lib/memos/memoQueries"

export function LocationPickerScreen({ route }: RootScreenProps<"LocationPicker">) {
  const { t } = useTranslation()
  const memoQuery = useStoredMemo(route.params.memoKey)
  const centerQuery = useLatestCoordinates()

  return (
    <Screen isWide surface="card">
      {memoQuery.data && centerQuery.isFetched ? (
        <LocationPicker memo={memoQuery.data} defaultCenter={centerQuery.data ?? null} />
      ) : (
        <>
          <ScreenHeader title={t("location.pickerTitle")} tipsScreenId="location" />
          <QueryBoundary query={memoQuery}>{() => null}</QueryBoundary>
        </>
      )}
    </Screen>
  )
}
