export type SpeechAvailability =
  "available" | "permissionDenied" | "modelMissing" | "unsupportedLanguage" | "unsupportedDevice"

/** A partial result replaces the one before it. A final result ends a segment, and may be empty. */
export interface TranscriptionResult {
  text: string
  isFinal: boolean
}

/** Silence, a stop and a cancellation all count as "completed". */
export type TranscriptionOutcome =
  "completed" | "interrupted" | "serviceDisabled" | "unsupportedFormat" | "failed"

export interface AudioFormat {
  sampleRate: number
  channelCount: number
}

export interface AudioFile {
  uri: string
  /** Null if it is unknown. */
  format: AudioFormat | null
}

export interface TranscriptionOptions {
  /** Without it, the microphone is the source. */
  audioFile?: AudioFile
  onResult: (result: TranscriptionResult) => void
}

export interface Transcription {
  /** Never rejects. */
  outcome: Promise<TranscriptionOutcome>
  /** Stops listening, and waits for the final result. */
  stopTranscription: () => void
  /** Ends at once, without further results. */
  cancelTranscription: () => void
}

/** Recognizes speech in the device's language, without the network. */
export interface Transcriber {
  /** Never prompts. A permission that can still be requested counts as "available". */
  getAvailability: () => Promise<SpeechAvailability>
  /** Requests microphone and speech recognition access. Resolves to true if both are granted. */
  requestPermission: () => Promise<boolean>
  /** May resolve before the system has finished the download. */
  downloadModel: () => Promise<void>
  startTranscription: (options: TranscriptionOptions) => Transcription
}
