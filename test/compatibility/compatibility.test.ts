// Each directory holds the database, files and backup that one release wrote. Never regenerate one.
import { cpSync, globSync, readFileSync } from "node:fs"
import path from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import { describe, expect, it, onTestFinished } from "vitest"

import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { countMemos } from "@/lib/memos/memoListRepository"
import { startApp } from "@/lib/workflows/startApp"

import { createTestDevice, restoreDevice } from "../backupBuilders"
import { createFakeServices } from "../fakes/services"
import { openNodeSqlConnection } from "../node/sqlConnection"
import { createTemporaryDirectory } from "../temporaryDirectory"
import { readLibrary } from "./readLibrary"

const BACKUP_PASSWORD = "correct horse é"

async function launchOnStoredLibrary(releaseDirectory: string) {
  const services = createFakeServices()
  const databasePath = path.join(createTemporaryDirectory(), "sheaf.db")
  cpSync(path.join(releaseDirectory, "sheaf.db"), databasePath)
  cpSync(
    path.join(releaseDirectory, "documents"),
    fileURLToPath(services.fileStore.documentDirectory),
    { recursive: true },
  )
  const connection = openNodeSqlConnection(databasePath)
  onTestFinished(connection.closeConnection)
  services.openSqlConnection.mockResolvedValue(connection)
  return { ...services, database: (await startApp(services)).database }
}

async function restoreStoredBackup(releaseDirectory: string) {
  const device = await createTestDevice()
  const backupUri = pathToFileURL(path.join(releaseDirectory, "backup.zip")).href
  await restoreDevice(device, backupUri, { password: BACKUP_PASSWORD })
  return device
}

describe.each(globSync("[0-9]*", { cwd: import.meta.dirname }))("release %s", version => {
  const releaseDirectory = path.join(import.meta.dirname, version)
  const expectedLibrary = JSON.parse(
    readFileSync(path.join(releaseDirectory, "expected.json"), "utf8"),
  ) as object

  describe.each([
    ["database", launchOnStoredLibrary],
    ["backup", restoreStoredBackup],
  ])("%s", (_source, openLibrary) => {
    it("opens with every record and file", async () => {
      expect(await readLibrary(await openLibrary(releaseDirectory))).toMatchObject(expectedLibrary)
    })

    it("is searchable", async () => {
      const { database } = await openLibrary(releaseDirectory)

      expect(await countMemos(database, { ...EMPTY_FILTER, query: "京都 cafe ticket" })).toBe(1)
    })
  })
})
