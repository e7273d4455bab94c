import { randomUUID } from "node:crypto"
import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import { sql } from "drizzle-orm"
import { expect, it, onTestFinished } from "vitest"

import { getMemoText } from "@/lib/memos/memoRepository"
import { insertMemo, listTitles } from "@/test/builders"
import { createFakeClock } from "@/test/fakes/clock"
import { openNodeSqlConnection } from "@/test/node/sqlConnection"
import { createTemporaryDirectory } from "@/test/temporaryDirectory"

import bundledMigrations from "./migrations/migrations"
import { NewerSchemaError, openDatabase } from "./openDatabase"

function createFileServices() {
  const filePath = path.join(createTemporaryDirectory(), "sheaf.db")
  const openSqlConnection = async () => {
    const connection = openNodeSqlConnection(filePath)
    onTestFinished(connection.closeConnection)
    return connection
  }
  return { filePath, clock: createFakeClock(), createId: randomUUID, openSqlConnection }
}

function appendMigration(...statements: string[]) {
  const { entries } = bundledMigrations.journal
  const entry = { idx: entries.length, when: Date.UTC(2100, 0), tag: "later", breakpoints: true }
  const name = `m${String(entry.idx).padStart(4, "0")}`
  return {
    journal: { entries: [...entries, entry] },
    migrations: {
      ...bundledMigrations.migrations,
      [name]: statements.join("--> statement-breakpoint"),
    },
  }
}

it.each([
  ["journal_mode", "wal"],
  ["foreign_keys", 1],
  ["synchronous", 2],
])("sets pragma %s to %s", async (name, expected) => {
  const database = await openDatabase(createFileServices())

  expect(await database.values(sql.raw(`pragma ${name}`))).toEqual([[expected]])
})

it("finds stored memos after reopening", async () => {
  const services = createFileServices()
  await insertMemo(await openDatabase(services), { title: "Stored" })

  expect(await listTitles(await openDatabase(services))).toEqual(["Stored"])
})

it("refuses a database that a newer version migrated", async () => {
  const services = createFileServices()
  await openDatabase(services, appendMigration("create table later (id)"))

  await expect(openDatabase(services)).rejects.toBeInstanceOf(NewerSchemaError)
})

it("leaves a file that is not a database unchanged", async () => {
  const services = createFileServices()
  const bytes = Buffer.from("not a database".repeat(100))
  writeFileSync(services.filePath, bytes)

  await expect(openDatabase(services)).rejects.toThrow("not a database")

  expect(readFileSync(services.filePath)).toEqual(bytes)
})

it("rolls back a migration that fails midway", async () => {
  const services = createFileServices()
  await insertMemo(await openDatabase(services), { title: "Stored" })

  await expect(
    openDatabase(services, appendMigration("delete from memos", "invalid")),
  ).rejects.toThrow()

  expect(await listTitles(await openDatabase(services))).toEqual(["Stored"])
})

it("keeps child rows when a migration rewrites their parent table", async () => {
  const services = createFileServices()
  const memo = await insertMemo(await openDatabase(services), { content: "Stored" })
  const migrations = appendMigration(
    "create table copy as select * from memos",
    "delete from memos",
    "insert into memos select * from copy",
  )

  const database = await openDatabase(services, migrations)

  expect(await getMemoText(database, memo.key)).toMatchObject({ content: "Stored" })
})
