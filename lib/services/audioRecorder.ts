export interface RecordingStatus {
  /** The system can pause a recording, as for a call, or end it after an error. */
  state: "recording" | "paused" | "ended"
  durationMs: number
  /** The input level in dBFS, from -160 to 0. */
  levelDb: number
}

export interface RecordedAudio {
  uri: string
  durationMs: number
}

export interface Recording {
  /** The file that is being written. */
  uri: string
  getStatus: () => RecordingStatus
  pauseRecording: () => void
  resumeRecording: () => void
  /** The file is unplayable until this resolves. The caller then owns it. */
  stopRecording: () => Promise<RecordedAudio>
}

export interface AudioRecorder {
  /** Resolves to true if microphone access is granted. */
  requestPermission: () => Promise<boolean>
  startRecording: () => Promise<Recording>
}
