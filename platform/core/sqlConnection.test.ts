import { expect, it, vi } from "vitest"

import { openSqlConnection } from "./sqlConnection"

const statement = vi.hoisted(() => ({ executeForRawResultAsync: vi.fn(), finalizeAsync: vi.fn() }))
vi.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => statement }),
}))

it("returns positional rows and finalizes the statement", async () => {
  statement.executeForRawResultAsync.mockResolvedValueOnce({ getAllAsync: async () => [[1, "a"]] })
  statement.finalizeAsync.mockResolvedValueOnce(undefined)
  const connection = await openSqlConnection()

  expect(await connection.executeQuery("select ?, ?", [1, "a"])).toEqual([[1, "a"]])
  expect(statement.executeForRawResultAsync).toHaveBeenLastCalledWith([1, "a"])
  expect(statement.finalizeAsync).toHaveBeenCalledOnce()
})

it("rejects with the SQL error when finalizing fails too", async () => {
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error("database or disk is full"))
  statement.finalizeAsync.mockRejectedValueOnce(new Error("finalize failed"))
  const connection = await openSqlConnection()

  await expect(connection.executeQuery("commit", [])).rejects.toThrow("database or disk is full")
})

it("keeps the text after a null character, where iOS would end it", async () => {
  statement.executeForRawResultAsync.mockResolvedValueOnce({ getAllAsync: async () => [] })
  statement.finalizeAsync.mockResolvedValueOnce(undefined)
  const connection = await openSqlConnection()

  await connection.executeQuery("select ?, ?", ["before\0 after", null])

  expect(statement.executeForRawResultAsync).toHaveBeenLastCalledWith(["before after", null])
})
