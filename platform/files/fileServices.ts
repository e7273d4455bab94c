import type { FileServices } from "@/lib/services/fileServices"

import { documentPicker } from "./documentPicker"
import { createFileStore } from "./fileStore"
import { shareSheet } from "./shareSheet"

export function createFileServices(): FileServices {
  return { documentPicker, fileStore: createFileStore(), shareSheet }
}
