import type { CaptureServices } from "@/lib/services/captureServices"

export function createCaptureServices(): CaptureServices {
  return {}
}
