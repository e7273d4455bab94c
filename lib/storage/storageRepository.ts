import { count, eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { ATTACHMENT_KINDS, attachments, type AttachmentKind } from "@/lib/database/schema"
import { sumByteCounts } from "@/lib/files/byteCounts"

export interface KindUsage {
  kind: AttachmentKind
  fileCount: number
  byteCount: number
}

export interface StorageUsage {
  /** Every kind, the largest first. */
  kinds: KindUsage[]
  databaseByteCount: number
  totalByteCount: number
}

async function getDatabaseByteCount(database: Database): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
  )
  return row?.[0] ?? 0
}

export async function getStorageUsage(database: Database): Promise<StorageUsage> {
  const rows = await database
    .select({ kind: attachments.kind, fileCount: count(), byteCount: sql<number>`total(bytes)` })
    .from(attachments)
    .where(eq(attachments.status, "ready"))
    .groupBy(attachments.kind)
  const kinds = ATTACHMENT_KINDS.map(
    kind => rows.find(row => row.kind === kind) ?? { kind, fileCount: 0, byteCount: 0 },
  ).sort((left, right) => right.byteCount - left.byteCount)
  const databaseByteCount = await getDatabaseByteCount(database)
  return { kinds, databaseByteCount, totalByteCount: databaseByteCount + sumByteCounts(kinds) }
}
