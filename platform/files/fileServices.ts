import type { FileServices } from "@/lib/services/fileServices"

export function createFileServices(): FileServices {
  return {} as FileServices
}
