import { sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, type Template } from "@/lib/database/schema"
import type { EventTime } from "@/lib/dates/eventTime"
import type { Money } from "@/lib/money/amounts"
import type { Passage } from "@/lib/search/passage"

/** What a list row shows. It never holds the whole Content. */
export interface MemoSummary extends EventTime {
  key: number
  template: Template
  title: string
  contentExcerpt: string
  pinnedAt: number
  tagIds: string[]
  attachmentCount: number
  /** The stored path of the first photo, drawing or video poster. */
  thumbnailPath: string | null
  hasFailedAttachment: boolean
  netAmounts: Money[]
  firstCategory: string | null
  /** Present in search results that match outside the title. */
  passage?: Passage | null
}

// Subqueries name their tables in full: drizzle drops the table name in a single-table select.
export const FIRST_CATEGORY_COLUMN = sql<string | null>`(
  select category from money_entries where memo_key = memos.key
  order by money_entries.key limit 1)`

const SUMMARY_COLUMNS = {
  key: memos.key,
  template: memos.template,
  title: memos.title,
  contentExcerpt: memos.contentExcerpt,
  eventAt: memos.eventAt,
  eventUtcOffsetMinutes: memos.eventUtcOffsetMinutes,
  eventDate: memos.eventDate,
  pinnedAt: memos.pinnedAt,
  tagIds: sql`(
    select json_group_array(tag_id) from memo_tags where memo_key = memos.key
  )`.mapWith((json: string) => JSON.parse(json) as string[]),
  attachmentCount: sql<number>`(select count(*) from attachments where memo_key = memos.key)`,
  // The unary plus keeps SQLite on the index by memo, and off the one by status.
  thumbnailPath: sql<string | null>`(
    select coalesce(poster_uri, file_uri) from attachments
    where memo_key = memos.key and +status = 'ready'
      and (kind in ('image', 'drawing') or poster_uri is not null)
    order by sort_index limit 1)`,
  hasFailedAttachment: sql`exists (
    select 1 from attachments where memo_key = memos.key and +status = 'failed'
  )`.mapWith(Boolean),
  netAmounts: sql`(
    select json_group_array(json_object('currency', currency, 'amountMinor', net_minor))
    from (
      select currency, sum(iif(direction = 'income', amount_minor, -amount_minor)) as net_minor
      from money_entries where memo_key = memos.key group by currency)
  )`.mapWith((json: string) => JSON.parse(json) as Money[]),
  firstCategory: FIRST_CATEGORY_COLUMN,
}

export async function listMemoSummaries(
  database: Database,
  condition: SQL | undefined,
  order: SQL,
): Promise<MemoSummary[]> {
  return database.select(SUMMARY_COLUMNS).from(memos).where(condition).orderBy(order)
}
