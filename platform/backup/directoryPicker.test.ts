import { pathToFileURL } from "node:url"

import { Directory, File } from "expo-file-system"
import { afterEach, expect, it, vi } from "vitest"

import { createTemporaryDirectory } from "@/test/temporaryDirectory"

import { directoryPicker } from "./directoryPicker"

vi.mock("expo-file-system", async () => (await import("@/test/node/expoFileSystem")).expoFileSystem)

afterEach(() => vi.restoreAllMocks())

async function pickDirectory() {
  const source = new File(`${pathToFileURL(createTemporaryDirectory()).href}/a.zip`)
  const destination = new File(`${pathToFileURL(createTemporaryDirectory()).href}/a.zip`)
  await source.write("backup")
  vi.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(destination.parentDirectory)
  const directory = await directoryPicker.pickDirectory()
  return { destination, saveFile: () => directory!.saveFile(source.uri) }
}

it("moves the file and reads it back", async () => {
  const { destination, saveFile } = await pickDirectory()

  expect(await saveFile()).toMatchObject({ isIdentical: true })
  expect(await destination.base64()).toBe(btoa("backup"))
})

it("reports a copy with another checksum, and can delete it", async () => {
  const { destination, saveFile } = await pickDirectory()
  vi.spyOn(File.prototype, "digest").mockResolvedValueOnce("other")

  const savedFile = await saveFile()
  await savedFile.deleteFile()

  expect(savedFile.isIdentical).toBe(false)
  expect(destination.exists).toBe(false)
})

it("leaves an existing file of the same name as it is", async () => {
  const { destination, saveFile } = await pickDirectory()
  await destination.write("older")

  await expect(saveFile()).rejects.toThrow()
  expect(await destination.base64()).toBe(btoa("older"))
})

it("deletes a partial copy", async () => {
  const { destination, saveFile } = await pickDirectory()
  vi.spyOn(File.prototype, "move").mockImplementation(async () => {
    await destination.write("bac")
    throw new Error("No space left on device")
  })

  await expect(saveFile()).rejects.toThrow("No space left")
  expect(destination.exists).toBe(false)
})

it.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
  "returns null for %s",
  async code => {
    vi.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(
      Object.assign(new Error(), { code }),
    )

    expect(await directoryPicker.pickDirectory()).toBeNull()
  },
)
