import { vi } from "vitest"

import type { CaptureServices } from "@/lib/services/captureServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { TextRecognizer } from "@/lib/services/textRecognizer"

import { createFakeAudioRecorder } from "./audioRecorder"
import { createFakeTranscriber } from "./transcriber"

export function createFakeCaptureServices({ fileStore }: FileServices) {
  return {
    audioRecorder: createFakeAudioRecorder(fileStore),
    textRecognizer: { recognizeText: vi.fn<TextRecognizer["recognizeText"]>(async () => []) },
    transcriber: createFakeTranscriber(),
  } satisfies CaptureServices
}
