import { readFile } from "node:fs/promises"

import { waitFor } from "@testing-library/react-native"
import { expect } from "vitest"

import { getFileName } from "@/lib/files/uris"

import type { FakeServices } from "./fakes/services"

/** Waits until the share sheet opens, and reads its file. */
export async function readSharedFile({ shareSheet }: FakeServices) {
  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled())
  const [file] = shareSheet.shareFile.mock.lastCall!
  return { ...file, name: getFileName(file.uri), text: await readFile(new URL(file.uri), "utf8") }
}
