import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"

import { createEmitter } from "@/lib/async/emitter"
import { createSerialQueue } from "@/lib/async/serialQueue"
import type { CoreServices } from "@/lib/services/coreServices"
import type { SqlConnection, SqlValue } from "@/lib/services/sqlConnection"

type QueryBuilder = Pick<
  SqliteRemoteDatabase,
  "select" | "selectDistinct" | "insert" | "update" | "delete" | "run" | "values" | "$count"
>

export type RowStampServices = Pick<CoreServices, "clock" | "createId">

export interface Database extends QueryBuilder, RowStampServices {
  /**
   * Runs `work` atomically. Every write goes through here, because a commit is what refreshes
   * the screens. `work` must use the handle that it is given: the outer one would deadlock.
   * A nested call joins the enclosing transaction.
   */
  runTransaction: <Result>(work: (transaction: Database) => Promise<Result>) => Promise<Result>
  addCommitListener: (listener: () => void) => () => void
}

function createQueryBuilder(executeQuery: SqlConnection["executeQuery"]): QueryBuilder {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await executeQuery(sql, parameters)
    // For "get", drizzle expects the row itself, or undefined, despite its declared type.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows }
  })
}

/** Wraps the one connection so that no statement runs inside another caller's transaction. */
export function createDatabase(connection: SqlConnection, services: RowStampServices): Database {
  const { executeQuery } = connection
  const enqueueTask = createSerialQueue()
  const commits = createEmitter()
  const sharedMembers = {
    clock: services.clock,
    createId: services.createId,
    addCommitListener: commits.addListener,
  }

  const joinTransaction: Database["runTransaction"] = work => work(transaction)
  const transaction: Database = Object.assign(createQueryBuilder(executeQuery), sharedMembers, {
    runTransaction: joinTransaction,
  })

  const executeAtomically: Database["runTransaction"] = async work => {
    await executeQuery("begin immediate", [])
    try {
      const result = await work(transaction)
      await executeQuery("commit", [])
      return result
    } catch (error) {
      // After SQLITE_FULL the transaction is already gone, and this failure would hide the cause.
      await executeQuery("rollback", []).catch(() => undefined)
      throw error
    }
  }

  const runTransaction: Database["runTransaction"] = async work => {
    const result = await enqueueTask(() => executeAtomically(work))
    commits.emitEvent()
    return result
  }

  const queuedBuilder = createQueryBuilder((sql, parameters) =>
    enqueueTask(() => executeQuery(sql, parameters)),
  )
  return Object.assign(queuedBuilder, sharedMembers, { runTransaction })
}
