import { createElement } from "react"
import { vi } from "vitest"

import type { AttachmentServices } from "@/lib/services/attachmentServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { FlagStore } from "@/lib/services/flagStore"
import type { MediaPicker } from "@/lib/services/mediaPicker"
import type {
  AudioPlaybackStatus,
  ModelPreview,
  PdfPagesProps,
  VideoPlayerProps,
} from "@/lib/services/mediaPlayback"

import { createNodeImportServices } from "../node/mediaProcessing"

function createFakeFlagStore(): FlagStore {
  const values = new Map<string, string>()
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  }
}

function createFakeAudioPlayer(_uri: string, onStatus: (status: AudioPlaybackStatus) => void) {
  let status = { isPlaying: false, positionMs: 0, durationMs: 0, hasError: false }
  const updateStatus = (changes: Partial<AudioPlaybackStatus>) => {
    status = { ...status, ...changes }
    onStatus(status)
  }
  return {
    play: async () => updateStatus({ isPlaying: true }),
    pause: () => updateStatus({ isPlaying: false }),
    seekTo: async (positionMs: number) => updateStatus({ positionMs }),
    release: vi.fn(),
  }
}

export function createFakeAttachmentServices({ fileStore }: FileServices) {
  const { imageProcessor, mediaInspector } = createNodeImportServices(fileStore)
  return {
    imageProcessor,
    mediaInspector,
    flagStore: createFakeFlagStore(),
    mediaPicker: {
      pickFromLibrary: vi.fn<MediaPicker["pickFromLibrary"]>(async () => []),
      requestCameraPermission: vi.fn<MediaPicker["requestCameraPermission"]>(async () => true),
      captureWithCamera: vi.fn<MediaPicker["captureWithCamera"]>(async () => []),
      recoverPick: vi.fn<MediaPicker["recoverPick"]>(async () => []),
    },
    createAudioPlayer: vi.fn(createFakeAudioPlayer),
    modelPreview: { previewModel: vi.fn(async () => undefined) } as ModelPreview | null,
    PdfPages: (props: PdfPagesProps) => createElement("View", { ...props, testID: "pdf-pages" }),
    VideoPlayer: (props: VideoPlayerProps) =>
      createElement("View", { ...props, testID: "video-player" }),
  } satisfies AttachmentServices
}
