import type { ComponentType } from "react"

export interface PdfPagesProps {
  uri: string
  backgroundColor: string
  /** Also runs once the document has loaded. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void
  onZoomChange?: (isZoomed: boolean) => void
  onError: () => void
}

export interface VideoPlayerProps {
  uri: string
  label: string
  onError: () => void
}

export interface AudioPlaybackStatus {
  isPlaying: boolean
  positionMs: number
  /** 0 until the file has loaded. */
  durationMs: number
  hasError: boolean
}

export interface AudioPlayer {
  play: () => Promise<void>
  pause: () => void
  seekTo: (positionMs: number) => Promise<void>
  release: () => void
}

export interface ModelPreview {
  /** Opens a USDZ file in the system's 3D viewer. */
  previewModel: (uri: string, title: string) => Promise<void>
}

export interface MediaPlaybackServices {
  createAudioPlayer: (uri: string, onStatus: (status: AudioPlaybackStatus) => void) => AudioPlayer
  /** Null where the system has no 3D viewer. */
  modelPreview: ModelPreview | null
  /** Fills its parent with pages that scroll vertically and zoom. */
  PdfPages: ComponentType<PdfPagesProps>
  /** Fills its parent, has the system's controls, and plays once mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>
}
