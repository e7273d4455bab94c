import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getZoomLevel, type Camera } from "@/lib/map/camera"
import { findNearbyCity, getCityName } from "@/lib/map/cities"
import { unprojectPoint } from "@/lib/map/projection"
import { calculateScaleBar } from "@/lib/map/scaleBar"

/** Further out, the scale differs too much between the top and the bottom of the map. */
const MIN_SCALE_ZOOM_LEVEL = 3
const MIN_NEARBY_CITY_ZOOM_LEVEL = 9

/** The scale bar and, at street level, the name of the nearest city. */
export function MapLegend({ camera }: { camera: Camera }) {
  const { t } = useTranslation()
  const { deviceLocale, language } = useFormatter()
  const zoomLevel = getZoomLevel(camera)
  if (zoomLevel < MIN_SCALE_ZOOM_LEVEL) return null

  const { value, unit, width } = calculateScaleBar(camera, deviceLocale.regionCode)
  const city = zoomLevel >= MIN_NEARBY_CITY_ZOOM_LEVEL && findNearbyCity(unprojectPoint(camera))
  return (
    <View
      className="absolute bottom-4 left-4 rounded-badge bg-card px-2 py-1"
      style={{ pointerEvents: "none" }}
    >
      {city && (
        <Text maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} variant="caption" weight="semibold">
          {t("map.nearCity", { city: getCityName(city, language) })}
        </Text>
      )}
      <View className="flex-row items-center gap-1.5">
        <View className="h-1.5 border-x border-b border-secondary" style={{ width }} />
        <Text
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          variant="caption"
          color="secondary"
          isTabular
        >
          {t(`map.distances.${unit}`, { value })}
        </Text>
      </View>
    </View>
  )
}
