import { fireEvent, render, screen } from "@testing-library/react-native"
import { Platform, View } from "react-native"
import { describe, expect, it, vi } from "vitest"

import { createModelPreview } from "./modelPreview"
import { PdfPages } from "./PdfPages"
import { VideoPlayer } from "./VideoPlayer"

const { player, preview } = vi.hoisted(() => ({
  preview: vi.fn(),
  player: {
    status: "loading",
    play: vi.fn(),
    addListener: vi.fn((_name: string, _listener: (event: object) => void) => ({
      remove: vi.fn(),
    })),
  },
}))

function NativeView(props: object) {
  return <View {...props} testID="native-view" />
}

vi.mock("expo-video", () => ({ useVideoPlayer: () => player, VideoView: NativeView }))
vi.mock("react-native-pdf", () => ({ default: NativeView }))
vi.mock("expo-file-system", () => ({
  File: class {
    constructor(private uri: string) {}
    preview = async (options: object) => void preview(this.uri, options)
  },
}))

describe("VideoPlayer", () => {
  it("plays once, however often it renders", async () => {
    await render(<VideoPlayer uri="file:///a.mov" label="Video" onError={vi.fn()} />)
    await screen.rerender(<VideoPlayer uri="file:///a.mov" label="Video" onError={vi.fn()} />)

    expect(player.play).toHaveBeenCalledOnce()
  })

  it("reports the error status", async () => {
    const onError = vi.fn()
    await render(<VideoPlayer uri="file:///a.mov" label="Video" onError={onError} />)

    player.addListener.mock.lastCall?.[1]({ status: "error" })

    expect(onError).toHaveBeenCalledOnce()
  })
})

describe("PdfPages", () => {
  const props = { uri: "file:///a.pdf", backgroundColor: "black", onError: vi.fn() }

  it("reports the first page on loading, then each change", async () => {
    const onPageChange = vi.fn()
    await render(<PdfPages {...props} onPageChange={onPageChange} />)

    await fireEvent(screen.getByTestId("native-view"), "loadComplete", 5, "/a.pdf")
    await fireEvent(screen.getByTestId("native-view"), "pageChanged", 2, 5)

    expect(onPageChange).toHaveBeenNthCalledWith(1, 1, 5)
    expect(onPageChange).toHaveBeenNthCalledWith(2, 2, 5)
  })

  it("encodes a percent sign once for each time that the platform decodes it", async () => {
    await render(<PdfPages {...props} uri="file:///100%25%20rye.pdf" onPageChange={vi.fn()} />)

    const uri = Platform.OS === "ios" ? "file:///100%2525%20rye.pdf" : "file:///100%25%20rye.pdf"
    expect(screen.getByTestId("native-view")).toHaveProp("source", { uri })
  })

  it("keeps its native props identical across renders", async () => {
    await render(<PdfPages {...props} onPageChange={vi.fn()} />)
    const { source, style } = screen.getByTestId("native-view").props

    await screen.rerender(<PdfPages {...props} onPageChange={vi.fn()} />)

    expect(screen.getByTestId("native-view").props.source).toBe(source)
    expect(screen.getByTestId("native-view").props.style).toBe(style)
  })
})

describe("createModelPreview", () => {
  it.runIf(Platform.OS === "ios")("opens Quick Look", async () => {
    await createModelPreview()?.previewModel("file:///a.usdz", "Chair")

    expect(preview).toHaveBeenCalledWith("file:///a.usdz", { title: "Chair" })
  })

  it.runIf(Platform.OS === "android")("offers no viewer", () => {
    expect(createModelPreview()).toBeNull()
  })
})
