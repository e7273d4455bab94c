import { eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { definePreparedQuery } from "@/lib/database/preparedQuery"
import { memoContents, memos } from "@/lib/database/schema"
import { isInJsonArray } from "@/lib/database/sqlLists"

/** More than a passage shows from the start of its match. */
const STOP_TEXT_MARGIN = 400

export interface SearchableFields {
  title: string
  content: string
  placeLabel: string
  moneyText: string
  recognizedText: string
}

const getFieldsQuery = definePreparedQuery(database =>
  database
    .select({
      memoKey: memos.key,
      title: memos.title,
      content: sql<string>`coalesce(
        substr(content, 1, nullif(instr(content, ${sql.placeholder("stopText")}), 0) + ${STOP_TEXT_MARGIN}),
        content)`,
      placeLabel: sql<string>`coalesce(${memos.placeLabel}, '')`,
      moneyText: sql<string>`(
        select coalesce(group_concat(category || char(10) || note, char(10)), '')
        from money_entries where memo_key = memos.key)`,
      recognizedText: sql<string>`(
        select coalesce(group_concat(line.value ->> 'text', char(10)), '')
        from attachments, json_each(recognized_lines) as line where memo_key = memos.key)`,
    })
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, memos.key))
    .where(isInJsonArray(memos.key, sql.placeholder("memoKeys")))
    .prepare(),
)

/** A Content that contains `stopText` is cut shortly after it, which saves decoding the rest. */
export async function readSearchableFields(
  database: Database,
  memoKeys: number[],
  stopText: string | null = null,
): Promise<Map<number, SearchableFields>> {
  const rows = await getFieldsQuery(database).all({ memoKeys: JSON.stringify(memoKeys), stopText })
  return new Map(rows.map(({ memoKey, ...fields }) => [memoKey, fields]))
}
