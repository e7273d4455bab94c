import { fireEvent, render, screen } from "@testing-library/react-native"
import { useImperativeHandle, type Ref } from "react"
import { View } from "react-native"
import { beforeEach, expect, it, vi } from "vitest"

import type { MapMarker, MapViewProps } from "@/lib/services/locationServices"

import { NativeMap } from "./NativeMap"

const animateToRegion = vi.fn()

vi.mock("react-native-maps", () => ({
  default: function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ animateToRegion }))
    return <View {...props} />
  },
  Marker: (props: object) => <View {...props} />,
}))

const PACIFIC_REGION = { latitude: -15, longitude: -175, latitudeDelta: 10, longitudeDelta: 30 }
const PROPS = {
  targetBounds: { south: 0, north: 2, west: 0, east: 2 },
  markers: [],
  userCoordinates: null,
  colorScheme: "light",
  accessibilityLabel: "Map",
  onViewportChange: vi.fn(),
  onPress: vi.fn(),
} satisfies MapViewProps

const getMap = () => screen.getByLabelText("Map")

function buildMarker(memoCount: number): MapMarker {
  const id = String(memoCount)
  const appearance = { pinColor: "pink", caption: null, isSelected: false }
  return { id, accessibilityLabel: id, memoCount, lat: 1, lng: 1, ...appearance }
}

beforeEach(() => void vi.clearAllMocks())

it("moves to a target past the antimeridian once the map is ready", async () => {
  const targetBounds = { south: -20, north: -10, west: 170, east: 200 }
  await render(<NativeMap {...PROPS} targetBounds={targetBounds} />)
  expect(animateToRegion).not.toHaveBeenCalled()

  await fireEvent(getMap(), "mapReady")

  expect(animateToRegion).toHaveBeenCalledWith(PACIFIC_REGION, expect.any(Number))
})

it("corrects Android's negative longitude delta across the antimeridian", async () => {
  await render(<NativeMap {...PROPS} />)

  await fireEvent(getMap(), "regionChangeComplete", { ...PACIFIC_REGION, longitudeDelta: -330 })

  const expected = { south: -20, north: -10, west: -190, east: -160 }
  expect(PROPS.onViewportChange).toHaveBeenCalledWith(expected)
})

it("keeps the viewport when the color scheme changes", async () => {
  await render(<NativeMap {...PROPS} />)
  await fireEvent(getMap(), "regionChangeComplete", PACIFIC_REGION)

  await screen.rerender(<NativeMap {...PROPS} colorScheme="dark" />)

  expect(getMap().props).toMatchObject({
    userInterfaceStyle: "dark",
    initialRegion: PACIFIC_REGION,
  })
})

it("reports a press on the map, but not one on a marker", async () => {
  await render(<NativeMap {...PROPS} />)
  const coordinate = { latitude: 1, longitude: 2 }

  await fireEvent(getMap(), "press", { nativeEvent: { coordinate, action: "marker-press" } })
  await fireEvent(getMap(), "press", { nativeEvent: { coordinate } })

  expect(PROPS.onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]])
})

it("draws one memo as a system pin and several as a cluster image", async () => {
  await render(<NativeMap {...PROPS} markers={[buildMarker(1), buildMarker(37)]} />)

  expect(screen.getByLabelText("1").props.image).toBeUndefined()
  expect(JSON.stringify(screen.getByLabelText("37").props.image)).toContain("20.png")
})

it("dims the other pins while a marker is selected", async () => {
  const markers = [buildMarker(1), { ...buildMarker(2), isSelected: true }]

  await render(<NativeMap {...PROPS} markers={markers} />)

  expect(screen.getByLabelText("1").props.opacity).toBeLessThan(1)
  expect(screen.getByLabelText("2").props.opacity).toBe(1)
})
