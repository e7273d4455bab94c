import { useTranslation } from "react-i18next"

import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Coordinates } from "@/lib/services/locationServices"

/** Returns a function that gives text such as "34.97° N, 135.77° E". */
export function useFormatCoordinates(): (coordinates: Coordinates, digitCount: number) => string {
  const { t } = useTranslation()
  const { localizeDecimalText } = useFormatter()
  return ({ lat, lng }, digitCount) => {
    const formatAngle = (angle: number, direction: "north" | "south" | "east" | "west"): string =>
      t(`location.coordinates.${direction}`, {
        degrees: localizeDecimalText(Math.abs(angle).toFixed(digitCount)),
      })
    return t("location.coordinates.pair", {
      lat: formatAngle(lat, lat < 0 ? "south" : "north"),
      lng: formatAngle(lng, lng < 0 ? "west" : "east"),
    })
  }
}
