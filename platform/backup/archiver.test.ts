import {
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zipWithPassword,
} from "react-native-zip-archive"
import { expect, it, vi } from "vitest"

import { archiver } from "./archiver"

vi.mock("expo-file-system", () => ({
  File: class {
    parentDirectory = { create: vi.fn() }
  },
}))
vi.mock("react-native-zip-archive", () => ({
  BEST_SPEED: 1,
  EncryptionMethods: { AES_256: "AES-256" },
  ErrorCodes: new Proxy({}, { get: (_target, name) => `ERR_${String(name)}` }),
  listContents: vi.fn(),
  subscribe: vi.fn(() => ({ remove: vi.fn() })),
  unzip: vi.fn(),
  unzipWithPassword: vi.fn(),
  zipWithPassword: vi.fn(),
}))

it("asks for AES-256, and passes decoded paths", async () => {
  const { signal } = new AbortController()

  await archiver.createArchive(["file:///my%20media/"], "file:///a%20b.zip", {
    password: "p",
    signal,
  })

  expect(zipWithPassword).toHaveBeenCalledWith(["/my media"], "/a b.zip", "p", {
    compressionLevel: 1,
    encryptionMethod: "AES-256",
    signal,
  })
})

it("lists files without directories", async () => {
  const entry = { size: 9, compressedSize: 4, isEncrypted: true }
  vi.mocked(listContents).mockResolvedValue([
    { ...entry, path: "a/", isDirectory: true },
    { ...entry, path: "a/b", isDirectory: false },
  ])

  expect(await archiver.listEntries("file:///a.zip")).toEqual([
    { path: "a/b", byteCount: 9, isEncrypted: true },
  ])
})

it("extracts selected entries with a password", async () => {
  await archiver.extractArchive("file:///a.zip", "file:///out/", {
    password: "p",
    entryPaths: ["a"],
  })

  expect(unzipWithPassword).toHaveBeenCalledWith("/a.zip", "/out", "p", { entries: ["a"] })
})

it("reports progress for the duration of the operation", async () => {
  const onProgress = vi.fn()
  const remove = vi.fn()
  vi.mocked(subscribe).mockImplementationOnce(listener => {
    listener({ progress: 0.5, filePath: "" })
    return { remove }
  })

  await archiver.extractArchive("file:///a.zip", "file:///out/", { onProgress })

  expect(onProgress).toHaveBeenCalledWith(0.5)
  expect(remove).toHaveBeenCalled()
})

it.each([
  ["ERR_WRONG_PASSWORD", { reason: "wrongPassword" }],
  ["ERR_UNSAFE_PATH", { reason: "unsafePath" }],
  ["ERR_CORRUPT_ARCHIVE", { reason: "unreadable" }],
  ["ERR_FILE_NOT_FOUND", { reason: "unreadable" }],
  ["ERR_UNZIP", { reason: "unreadable" }],
  ["ERR_CANCELLED", { code: "ERR_CANCELLED" }],
])("rejects %s with %j", async (code, expectedError) => {
  vi.mocked(unzip).mockRejectedValueOnce(Object.assign(new Error("failed"), { code }))

  const result = archiver.extractArchive("file:///a.zip", "file:///out/")

  await expect(result).rejects.toMatchObject(expectedError)
})
