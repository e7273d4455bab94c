import type { AudioRecorder } from "./audioRecorder"
import type { TextRecognizer } from "./textRecognizer"
import type { Transcriber } from "./transcriber"

export interface CaptureServices {
  audioRecorder: AudioRecorder
  textRecognizer: TextRecognizer
  transcriber: Transcriber
}
