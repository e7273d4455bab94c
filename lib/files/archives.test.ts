import { expect, it } from "vitest"

import { createZipArchiver } from "@/test/node/archiver"
import { createNodeFileStore } from "@/test/node/fileStore"
import { createTemporaryDirectory } from "@/test/temporaryDirectory"

import { extractArchive, inspectArchive } from "./archives"
import { joinUri } from "./uris"

it("extracts an encrypted file whose name needs percent-encoding", async () => {
  const fileStore = createNodeFileStore(createTemporaryDirectory())
  const services = { fileStore, archiver: createZipArchiver(fileStore) }
  const path = "東京 notes/100% #1?.txt"
  const archiveUri = `${fileStore.cacheDirectory}archive.zip`
  await fileStore.writeFile(joinUri(fileStore.documentDirectory, path), "hello")
  await services.archiver.createArchive([fileStore.documentDirectory], archiveUri, {
    password: "secret",
  })

  const entries = await inspectArchive(services, archiveUri)
  await extractArchive(services, archiveUri, fileStore.cacheDirectory, { password: "secret" })

  expect(entries).toEqual([{ path, byteCount: 5, isEncrypted: true }])
  expect(await fileStore.readBase64(joinUri(fileStore.cacheDirectory, path))).toBe(btoa("hello"))
})
