import type { CaptureServices } from "@/lib/services/captureServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

import { createAudioRecorder } from "./audioRecorder"
import { textRecognizer } from "./textRecognizer"
import { transcriber } from "./transcriber"

export function createCaptureServices(baseServices: CoreServices & FileServices): CaptureServices {
  return { audioRecorder: createAudioRecorder(baseServices.fileStore), textRecognizer, transcriber }
}
