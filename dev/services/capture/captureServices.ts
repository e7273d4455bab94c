import type { CaptureServices } from "@/lib/services/captureServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

export function createCaptureServices(_baseServices: CoreServices & FileServices): CaptureServices {
  return {}
}
