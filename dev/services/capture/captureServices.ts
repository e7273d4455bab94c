import type { CaptureServices } from "@/lib/services/captureServices"
import type { FileServices } from "@/lib/services/fileServices"

import { createAudioRecorder } from "./audioRecorder"
import { textRecognizer } from "./textRecognizer"
import { transcriber } from "./transcriber"

export function createCaptureServices({ fileStore }: FileServices): CaptureServices {
  return { audioRecorder: createAudioRecorder(fileStore), textRecognizer, transcriber }
}
