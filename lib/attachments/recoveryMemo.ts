import type { Database } from "@/lib/database/database"
import { createMemo, findMemo } from "@/lib/memos/memoRepository"

/** Returns `memoKey`, or the key of a new provisional memo if that memo no longer exists. */
export async function ensureMemoKey(database: Database, memoKey: number): Promise<number> {
  const memo =
    (await findMemo(database, memoKey)) ??
    (await createMemo(database, { template: "general", isProvisional: true }))
  return memo.key
}
