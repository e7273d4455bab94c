import { pathToFileURL } from "node:url"

import { expect, it, vi } from "vitest"

import { createTemporaryDirectory } from "@/test/temporaryDirectory"

import { createFileStore } from "./fileStore"

vi.mock("expo-file-system", async () => (await import("@/test/node/expoFileSystem")).expoFileSystem)

const fileStore = createFileStore()

async function createFile() {
  const rootUri = `${pathToFileURL(createTemporaryDirectory()).href}/`
  const uri = `${rootUri}a/b/my%20file.txt`
  await fileStore.writeFile(uri, "hello")
  return { rootUri, uri }
}

it("appends to a file", async () => {
  const { uri } = await createFile()

  await fileStore.appendFile(uri, " world")

  expect(await fileStore.readBase64(uri)).toBe(btoa("hello world"))
})

it("reads a range up to the end of the file", async () => {
  const { uri } = await createFile()

  expect(new TextDecoder().decode(await fileStore.readBytes(uri, 3, 100))).toBe("lo")
})

it.each([
  ["copyFile", 5],
  ["moveFile", null],
] as const)("%s replaces the destination", async (method, expectedSourceSize) => {
  const { rootUri, uri } = await createFile()
  await fileStore.writeFile(`${rootUri}other.txt`, "old")

  await fileStore[method](uri, `${rootUri}other.txt`)

  expect(await fileStore.readBase64(`${rootUri}other.txt`)).toBe(btoa("hello"))
  expect(await fileStore.getFileSize(uri)).toBe(expectedSourceSize)
})

it("lists files and directories", async () => {
  const { rootUri, uri } = await createFile()

  expect(await fileStore.listEntries(rootUri)).toEqual([
    { name: "a", uri: `${rootUri}a/`, isDirectory: true },
  ])
  expect(await fileStore.listEntries(`${rootUri}a/b/`)).toEqual([
    { name: "my file.txt", uri, isDirectory: false },
  ])
})

it("deletes a directory with its contents", async () => {
  const { rootUri } = await createFile()

  await fileStore.deleteEntry(`${rootUri}a/`)

  expect(await fileStore.listEntries(rootUri)).toEqual([])
})

it("treats a missing directory as empty and already deleted", async () => {
  const missingUri = `${(await createFile()).rootUri}missing/`

  await expect(fileStore.listEntries(missingUri)).resolves.toEqual([])
  await expect(fileStore.deleteEntry(missingUri)).resolves.toBeUndefined()
})

it("rejects instead of throwing when a synchronous native call fails", async () => {
  const result = fileStore.getFileSize("content://expired/1")

  await expect(result).rejects.toThrow()
})
