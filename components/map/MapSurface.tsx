import { useTranslation } from "react-i18next"

import type { MapViewProps } from "@/lib/services/locationServices"
import { useServices } from "@/lib/services/servicesContext"
import { useActiveScheme } from "@/lib/theme/useThemeColors"

import { OfflineMap } from "./offline/OfflineMap"

/** Fills its parent with the phone's map, or with the offline map in a build without one. */
export function MapSurface(props: Omit<MapViewProps, "colorScheme" | "accessibilityLabel">) {
  const { t } = useTranslation()
  const { NativeMap } = useServices()
  const mapProps = { ...props, colorScheme: useActiveScheme(), accessibilityLabel: t("map.label") }
  return NativeMap ? <NativeMap {...mapProps} /> : <OfflineMap {...mapProps} />
}
