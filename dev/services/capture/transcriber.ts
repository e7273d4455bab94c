import type {
  SpeechAvailability,
  Transcriber,
  TranscriptionOutcome,
} from "@/lib/services/transcriber"

/** Store a `SpeechAvailability` under this key of localStorage to see that state. */
const AVAILABILITY_KEY = "speech"
/** Store a `TranscriptionOutcome` under this key to end each transcription with it at once. */
const OUTCOME_KEY = "speechOutcome"
const WORD_INTERVAL_MS = 220
const WORDS =
  "Remember to book the early train on Friday, and ask the inn whether they can hold our bags until the evening.".split(
    " ",
  )

export const transcriber: Transcriber = {
  getAvailability: () =>
    Promise.resolve((localStorage.getItem(AVAILABILITY_KEY) ?? "available") as SpeechAvailability),
  requestPermission: () => Promise.resolve(true),
  downloadModel: () => Promise.resolve(localStorage.removeItem(AVAILABILITY_KEY)),
  startTranscription: ({ audioFile, onResult }) => {
    const outcome = Promise.withResolvers<TranscriptionOutcome>()
    const simulatedOutcome = localStorage.getItem(OUTCOME_KEY) as TranscriptionOutcome | null
    let wordCount = 0
    const timer = setInterval(() => {
      wordCount += 1
      onResult({ text: WORDS.slice(0, wordCount).join(" "), isFinal: false })
      if (audioFile && wordCount === WORDS.length) stopTranscription()
    }, WORD_INTERVAL_MS)

    function cancelTranscription(): void {
      clearInterval(timer)
      outcome.resolve(simulatedOutcome ?? "completed")
    }

    function stopTranscription(): void {
      onResult({ text: WORDS.join(" "), isFinal: true })
      cancelTranscription()
    }

    if (simulatedOutcome) cancelTranscription()
    return { outcome: outcome.promise, stopTranscription, cancelTranscription }
  },
}
