import { insertAtCursor } from "@/lib/drafts/contentInsertion"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import type { AudioFile, Transcriber, Transcription } from "@/lib/services/transcriber"

export interface Transcript {
  /** The segments that are already in Content. */
  insertedSegments: string[]
  partialText: string
}

export const EMPTY_TRANSCRIPT: Transcript = { insertedSegments: [], partialText: "" }

interface DraftTranscriptionOptions {
  draft: MemoDraft
  audioFile?: AudioFile
  onProgress: (transcript: Transcript) => void
}

/** Inserts each final segment at the cursor. However it ends, the partial text is inserted too. */
export function startDraftTranscription(
  transcriber: Transcriber,
  { draft, audioFile, onProgress }: DraftTranscriptionOptions,
): Transcription {
  let transcript = EMPTY_TRANSCRIPT

  function insertPartialText(): void {
    const { insertedSegments, partialText } = transcript
    if (partialText === "") return
    insertAtCursor(draft, partialText)
    transcript = { insertedSegments: [...insertedSegments, partialText], partialText: "" }
    onProgress(transcript)
  }

  const transcription = transcriber.startTranscription({
    audioFile,
    onResult: ({ text, isFinal }) => {
      // An empty final result must not erase the words that the user has already seen.
      transcript = { ...transcript, partialText: text.trim() || transcript.partialText }
      if (isFinal) insertPartialText()
      else onProgress(transcript)
    },
  })

  return {
    outcome: transcription.outcome.finally(insertPartialText),
    stopTranscription: transcription.stopTranscription,
    cancelTranscription: () => {
      transcription.cancelTranscription()
      // Synchronous, because a screen that unmounts releases its draft next.
      insertPartialText()
    },
  }
}
