import LocateFixed from "lucide-react-native/icons/locate-fixed"
import Maximize from "lucide-react-native/icons/maximize"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FilterPills } from "@/components/filter/FilterPills"

import { MapButton } from "./MapButton"
import { MapOverlay } from "./MapOverlay"

interface MapControlsProps extends PropsWithChildren {
  isLandscape: boolean
  onShowAll: () => void
  onShowPosition: () => void
}

/** The filter pills and buttons along the top of the map, above `children`, its status messages. */
export function MapControls({
  isLandscape,
  onShowAll,
  onShowPosition,
  children,
}: MapControlsProps) {
  const { t } = useTranslation()
  return (
    <MapOverlay className="absolute inset-x-0 top-3 gap-2">
      <MapOverlay className="flex-row items-start gap-2 pr-4">
        <View className="mr-auto min-h-11 shrink justify-center">
          <FilterPills />
        </View>
        {/* On a wide map, a row of buttons would cover a fitted marker. */}
        <MapOverlay className={isLandscape ? "gap-2" : "flex-row gap-2"}>
          <MapButton icon={Maximize} label={t("map.showAll")} onPress={onShowAll} />
          <MapButton icon={LocateFixed} label={t("map.showPosition")} onPress={onShowPosition} />
        </MapOverlay>
      </MapOverlay>
      <MapOverlay className="max-w-lg gap-2 px-4">{children}</MapOverlay>
    </MapOverlay>
  )
}
