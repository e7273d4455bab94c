import type { CaptureServices } from "@/lib/services/captureServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

export function createFakeCaptureServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies CaptureServices
}
