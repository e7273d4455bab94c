import { vi } from "vitest"

import type { DocumentPicker, FileServices, ShareSheet } from "@/lib/services/fileServices"

import { createNodeFileStore } from "../node/fileStore"
import { createTemporaryDirectory } from "../temporaryDirectory"

export function createFakeFileServices() {
  return {
    documentPicker: { pickDocuments: vi.fn<DocumentPicker["pickDocuments"]>(async () => []) },
    fileStore: createNodeFileStore(createTemporaryDirectory()),
    shareSheet: {
      shareFile: vi.fn<ShareSheet["shareFile"]>(async () => undefined),
      shareText: vi.fn<ShareSheet["shareText"]>(async () => undefined),
    },
  } satisfies FileServices
}
