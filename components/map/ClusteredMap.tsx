import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { PositionStatus } from "@/components/location/PositionStatus"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { mergeClassNames } from "@/components/ui/classNames"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { usePositionRequest } from "@/lib/location/locationQueries"
import { containsBounds, createPointBounds, padBounds } from "@/lib/map/bounds"
import { shiftViewportToReveal } from "@/lib/map/camera"
import {
  canSplitCluster,
  createClusterGrid,
  MIN_CLUSTER_SPAN,
  type MemoCluster,
} from "@/lib/map/clusters"
import { useMemoClusters } from "@/lib/map/mapQueries"
import { getDisplayTitle } from "@/lib/memos/memoTitle"
import type { GeoBounds, MapMarker } from "@/lib/services/locationServices"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { MapCallout } from "./MapCallout"
import { MapControls } from "./MapControls"
import { MapFrame } from "./MapFrame"
import { MapOverlay } from "./MapOverlay"
import { MapSurface } from "./MapSurface"
import { useFitLimits } from "./useFitLimits"

interface ClusteredMapProps {
  filter: MemoFilter
  memoBounds: GeoBounds
  /** False while `memoBounds` predates the latest filter change or commit. */
  areBoundsCurrent: boolean
}

export function ClusteredMap({ filter, memoBounds, areBoundsCurrent }: ClusteredMapProps) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const isLandscape = frame.width > frame.height
  const mapWidth = frame.width - insets.left - insets.right
  const { minSpan } = useFitLimits()
  const positionRequest = usePositionRequest()
  const [targetBounds, setTargetBounds] = useState(() => padBounds(memoBounds, minSpan))
  const [viewport, setViewport] = useState(targetBounds)
  const [selectedBounds, setSelectedBounds] = useState<GeoBounds | null>(null)
  const clusterQuery = useMemoClusters(filter, createClusterGrid(viewport, mapWidth))

  function showBounds(bounds: GeoBounds, minBoundsSpan: number): void {
    setSelectedBounds(null)
    setTargetBounds(padBounds(bounds, minBoundsSpan))
  }

  // The map is fitted once per filter. An edit to a memo leaves it where the user put it.
  const [fittedFilter, setFittedFilter] = useState<MemoFilter | null>(null)
  if (areBoundsCurrent && fittedFilter !== filter) {
    setFittedFilter(filter)
    showBounds(memoBounds, minSpan)
  }

  function showCurrentPosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess: coordinates => showBounds(createPointBounds(coordinates), minSpan),
    })
  }

  function openCallout(cluster: MemoCluster): void {
    setSelectedBounds(cluster.bounds)
    // The callout can cover the lower half of the map.
    setTargetBounds(shiftViewportToReveal(viewport, cluster) ?? targetBounds)
  }

  function dismissOverlays(): void {
    setSelectedBounds(null)
    if (positionRequest.isError) positionRequest.reset()
  }

  function createMarker(cluster: MemoCluster): MapMarker {
    const { lat, lng, memoCount, bounds, memo } = cluster
    const isPin = memoCount === 1
    return {
      id: `${memo.key} ${memoCount}`,
      lat,
      lng,
      memoCount,
      pinColor: colors[`${TEMPLATE_APPEARANCES[memo.template].hue}-solid`],
      caption: isPin ? memo.placeLabel : null,
      accessibilityLabel: isPin
        ? t("map.pinLabel", { title: getDisplayTitle(memo, t) })
        : t("map.memoCount", { count: memoCount }),
      isSelected: selectedBounds !== null && containsBounds(bounds, selectedBounds),
      onPress: () =>
        canSplitCluster(cluster) ? showBounds(bounds, MIN_CLUSTER_SPAN) : openCallout(cluster),
    }
  }

  return (
    <MapFrame className="mt-2">
      <MapSurface
        targetBounds={targetBounds}
        markers={clusterQuery.data?.map(createMarker) ?? []}
        userCoordinates={positionRequest.data ?? null}
        onViewportChange={setViewport}
        onPress={dismissOverlays}
      />
      <MapControls
        isLandscape={isLandscape}
        onShowAll={() => showBounds(memoBounds, minSpan)}
        onShowPosition={showCurrentPosition}
      >
        <PositionStatus request={positionRequest} />
        <QueryErrorBanner query={clusterQuery} />
      </MapControls>
      {selectedBounds && (
        <MapOverlay
          className={mergeClassNames(
            "absolute inset-y-3 left-3 justify-end",
            isLandscape ? "w-[45%]" : "right-3",
          )}
        >
          <MapCallout
            filter={filter}
            bounds={selectedBounds}
            onClose={() => setSelectedBounds(null)}
          />
        </MapOverlay>
      )}
    </MapFrame>
  )
}
