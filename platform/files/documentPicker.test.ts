import { getDocumentAsync } from "expo-document-picker"
import { Platform } from "react-native"
import { expect, it, vi } from "vitest"

import { documentPicker } from "./documentPicker"

vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }))

it("returns the provider's documents without copying them", async () => {
  const assets = [{ uri: "content://1", name: "a.zip", lastModified: 5 }]
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets })

  expect(await documentPicker.pickDocuments({ allowsMultiple: true })).toEqual([
    {
      uri: "content://1",
      fileName: "a.zip",
      mime: null,
      byteCount: null,
      modifiedAt: 5,
      isTemporary: Platform.OS === "ios",
    },
  ])
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false })
})

it("returns no document when the user cancels", async () => {
  vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await documentPicker.pickDocuments({ allowsMultiple: false })).toEqual([])
})
