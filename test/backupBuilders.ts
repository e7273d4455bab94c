import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"

import { getTableColumns, getTableName, is } from "drizzle-orm"
import { SQLiteTable } from "drizzle-orm/sqlite-core"

import { openBackupArchive, unlockBackup } from "@/lib/backup/backupArchive"
import * as schema from "@/lib/database/schema"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import type { JobContext } from "@/lib/jobs/job"
import { readMemoAggregates } from "@/lib/memos/memoAggregateRepository"
import { createBackup } from "@/lib/workflows/createBackup"
import { restoreBackup, type RestoreProgress } from "@/lib/workflows/restoreBackup"

import { createTestDatabase } from "./database"
import { createFakeBackupServices } from "./fakes/backupServices"
import { createFakeCoreServices } from "./fakes/coreServices"
import { createFakeFileServices } from "./fakes/fileServices"
import { createTestJob } from "./jobs"

export const TABLES: SQLiteTable[] = Object.values(schema).filter(value => is(value, SQLiteTable))

/** A phone with a database and files of its own. */
export async function createTestDevice() {
  const fileServices = createFakeFileServices()
  const services = {
    ...createFakeCoreServices(),
    ...fileServices,
    ...createFakeBackupServices(fileServices),
  }
  return { ...services, database: await createTestDatabase(services.clock) }
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>

/** Returns the URI of the saved backup. */
export async function backUpDevice(device: TestDevice, password?: string) {
  device.clock.advanceTime(1000)
  const input = { directory: device.pickedDirectory, password }
  const { fileName } = await createBackup(device.database, device, input, createTestJob())
  return device.pickedDirectoryUri + fileName
}

export async function restoreDevice(
  device: TestDevice,
  uri: string,
  options: { password?: string; job?: JobContext<RestoreProgress> } = {},
) {
  const archive = await openBackupArchive(device, uri)
  const backup = await unlockBackup(device, archive, options.password)
  return restoreBackup(device.database, device, backup, options.job ?? createTestJob())
}

export async function extractToDirectory(device: TestDevice, archiveUri: string) {
  const directoryUri = `${device.pickedDirectoryUri}${randomUUID()}/contents/`
  await device.archiver.extractArchive(archiveUri, directoryUri)
  return directoryUri
}

export async function zipDirectory(device: TestDevice, directoryUri: string) {
  const uri = `${device.pickedDirectoryUri}${randomUUID()}.zip`
  await device.archiver.createArchive([directoryUri], uri)
  return uri
}

export function readTextFile(uri: string) {
  return readFile(new URL(uri), "utf8")
}

/** Returns a copy of the archive with one entry edited, or removed if `editText` is null. */
export async function editArchiveEntry(
  device: TestDevice,
  archiveUri: string,
  path: string,
  editText: ((text: string) => string) | null,
) {
  const directoryUri = await extractToDirectory(device, archiveUri)
  const uri = directoryUri + path
  if (editText) await device.fileStore.writeFile(uri, editText(await readTextFile(uri)))
  else await device.fileStore.deleteEntry(uri)
  return zipDirectory(device, directoryUri)
}

export function readMemos({ database }: Pick<TestDevice, "database">) {
  return readMemoAggregates(database, undefined)
}

/** Reads every row and document file, independently of the backup code. Row keys become memo ids. */
export async function captureLibraryState({ database, fileStore }: TestDevice) {
  const memoRows = await database.select().from(schema.memos)
  const memoIds = new Map<unknown, string>(memoRows.map(memo => [memo.key, memo.id]))
  const state: Record<string, string[]> = {}
  for (const table of TABLES) {
    const rows = await database.select(getTableColumns(table)).from(table)
    state[getTableName(table)] = rows
      .map(({ key, memoKey, ...row }) => JSON.stringify({ ...row, memo: memoIds.get(memoKey) }))
      .sort()
  }
  for (const file of await listFilesRecursively(fileStore, fileStore.documentDirectory)) {
    state[file.path] = [await fileStore.readBase64(file.uri)]
  }
  return state
}
