import { useMutation, type UseQueryResult } from "@tanstack/react-query"
import { useId } from "react"

import type { PhotoMetadata } from "@/lib/attachments/attachmentSource"
import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import type { Coordinates } from "@/lib/services/locationServices"
import { useServices } from "@/lib/services/servicesContext"

import { getCurrentPosition } from "./currentPosition"
import { findLatestCoordinates, setMemoLocation, type SetLocationInput } from "./locationRepository"
import {
  clearPhotoMetadata,
  listPhotoMetadata,
  setTimeAndCoordinates,
  type SetTimeAndCoordinatesInput,
} from "./photoMetadataRepository"

export type PositionRequest = Mutation<void, Coordinates>

/** A result that arrives after an unmount or a `reset` does not reach `mutate`'s callbacks. */
export function usePositionRequest(): PositionRequest {
  const { locator } = useServices()
  return useMutation({
    mutationFn: () => getCurrentPosition(locator),
    meta: { hasInlineError: true },
  })
}

/** Keyed per mount, because a map reads its initial center once and must not get a cached one. */
export function useLatestCoordinates(): UseQueryResult<Coordinates | null> {
  return useDatabaseQuery(["latestCoordinates", useId()], findLatestCoordinates)
}

export function useSetMemoLocation(): Mutation<SetLocationInput> {
  return useDatabaseMutation(setMemoLocation)
}

export function usePhotoMetadata(memoKey: number): UseQueryResult<PhotoMetadata[]> {
  return useDatabaseQuery(["photoMetadata", memoKey], database =>
    listPhotoMetadata(database, memoKey),
  )
}

export function useSetTimeAndCoordinates(): Mutation<SetTimeAndCoordinatesInput> {
  return useDatabaseMutation(setTimeAndCoordinates)
}

export function useClearPhotoMetadata(): Mutation<number> {
  return useDatabaseMutation(clearPhotoMetadata)
}
