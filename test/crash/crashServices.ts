import { randomUUID } from "node:crypto"
import { mkdirSync } from "node:fs"
import { readFile } from "node:fs/promises"
import path from "node:path"

import type { FileStore } from "@/lib/services/fileServices"
import type { FlagStore } from "@/lib/services/flagStore"
import type { Services } from "@/lib/services/services"
import type { SqlConnection } from "@/lib/services/sqlConnection"

import { createFakeClock } from "../fakes/clock"
import { createZipArchiver } from "../node/archiver"
import { createNodeFileStore } from "../node/fileStore"
import { openNodeSqlConnection } from "../node/sqlConnection"

const IMAGE_SIZE = { width: 64, height: 48 }

export type CrashServices = Services & { clock: ReturnType<typeof createFakeClock> }

/** Has a kill point before each change, and another in the middle of each file's bytes. */
function instrumentFileStore(fileStore: FileStore, onKillPoint: () => void): FileStore {
  async function writeInHalves(
    writeFirstHalf: FileStore["writeFile"],
    uri: string,
    data: string | Uint8Array,
  ) {
    const bytes = Buffer.from(data)
    const middleIndex = Math.floor(bytes.length / 2)
    onKillPoint()
    await writeFirstHalf(uri, bytes.subarray(0, middleIndex))
    onKillPoint()
    await fileStore.appendFile(uri, bytes.subarray(middleIndex))
  }

  return {
    ...fileStore,
    writeFile: (uri, data) => writeInHalves(fileStore.writeFile, uri, data),
    appendFile: (uri, data) => writeInHalves(fileStore.appendFile, uri, data),
    copyFile: async (sourceUri, uri) =>
      writeInHalves(fileStore.writeFile, uri, await readFile(new URL(sourceUri))),
    moveFile: (sourceUri, uri) => {
      onKillPoint()
      return fileStore.moveFile(sourceUri, uri)
    },
    deleteEntry: uri => {
      onKillPoint()
      return fileStore.deleteEntry(uri)
    },
  }
}

/** Like the phone's store, it replaces a value atomically. */
function createFileFlagStore(fileStore: FileStore): FlagStore {
  const getUri = (key: string) => new URL(`../flags/${key}`, fileStore.documentDirectory).href
  return {
    getItem: key => readFile(new URL(getUri(key)), "utf8").catch(() => null),
    setItem: async (key, value) => {
      await fileStore.writeFile(getUri(`${key}.new`), value)
      await fileStore.moveFile(getUri(`${key}.new`), getUri(key))
    },
    removeItem: key => fileStore.deleteEntry(getUri(key)),
  }
}

/** Returns the services that startup and the operations use, with all state in `rootDirectory`. */
export function createCrashServices(
  rootDirectory: string,
  onKillPoint: () => void = () => undefined,
) {
  mkdirSync(rootDirectory, { recursive: true })
  const fileStore = instrumentFileStore(createNodeFileStore(rootDirectory), onKillPoint)
  const { executeQuery, closeConnection } = openNodeSqlConnection(
    path.join(rootDirectory, "sheaf.db"),
  )
  const connection: SqlConnection = {
    closeConnection,
    executeQuery: (sql, parameters) => {
      onKillPoint()
      return executeQuery(sql, parameters)
    },
  }

  // Copies instead of decoding, because a codec would dominate the cost of each process.
  async function encodeImage(sourceUri: string) {
    const uri = fileStore.cacheDirectory + randomUUID()
    await fileStore.copyFile(sourceUri, uri)
    return { ...IMAGE_SIZE, uri }
  }

  const services: Partial<CrashServices> = {
    appVersion: "1.2.3",
    archiver: createZipArchiver(fileStore),
    clock: createFakeClock(),
    createId: randomUUID,
    fileStore,
    flagStore: createFileFlagStore(fileStore),
    getDeviceLocale: () => ({
      languageCodes: ["en"],
      regionCode: "GB",
      currencyCode: "GBP",
      decimalSeparator: ".",
      groupingSeparator: ",",
      uses24HourClock: true,
      weekStart: 1,
    }),
    imageProcessor: { encodeImage },
    mediaInspector: {
      inspectVideo: async uri => ({ durationMs: 1000, poster: await encodeImage(uri) }),
      getAudioDurationMs: async () => 1000,
    },
    openSqlConnection: async () => connection,
  }
  return { services: services as CrashServices, closeConnection }
}
