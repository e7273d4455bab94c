import type { FileServices } from "@/lib/services/fileServices"

export function createFileServices(_storageName: string): Promise<FileServices> {
  return Promise.resolve({} as FileServices)
}
