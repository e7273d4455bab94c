import type { CaptureServices } from "@/lib/services/captureServices"

import { createAudioRecorder } from "./audioRecorder"
import { createAudioSession } from "./audioSession"
import { textRecognizer } from "./textRecognizer"
import { createTranscriber } from "./transcriber"

export function createCaptureServices(): CaptureServices {
  const audioSession = createAudioSession()
  return {
    audioRecorder: createAudioRecorder(audioSession),
    textRecognizer,
    transcriber: createTranscriber(audioSession),
  }
}
