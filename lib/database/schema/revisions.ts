import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { defineMemoKeyColumn } from "./memos"

export const contentRevisions = sqliteTable(
  "content_revisions",
  {
    id: text("id").primaryKey(),
    memoKey: defineMemoKeyColumn(),
    createdAt: integer("created_at").notNull(),
    content: text("content").notNull(),
  },
  table => [index("content_revisions_memo").on(table.memoKey, table.createdAt)],
)
