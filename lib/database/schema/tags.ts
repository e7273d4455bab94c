import { sql } from "drizzle-orm"
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from "drizzle-orm/sqlite-core"

import { hasLength } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const MAX_TAG_NAME_LENGTH = 40

export const tags = sqliteTable(
  "tags",
  {
    id: text("id").primaryKey(),
    name: text("name").notNull(),
    // Folded in TypeScript: SQLite on phones folds ASCII only.
    normalizedName: text("normalized_name").notNull(),
    parentId: text("parent_id").references((): AnySQLiteColumn => tags.id),
    sortIndex: integer("sort_index").notNull(),
  },
  table => [
    uniqueIndex("tags_sibling_name").on(table.parentId, table.normalizedName),
    // NULL parents are distinct in a unique index, so root tags need one of their own.
    uniqueIndex("tags_root_name")
      .on(table.normalizedName)
      .where(sql`parent_id is null`),
    check("tags_name_length", hasLength(table.name, 1, MAX_TAG_NAME_LENGTH)),
    check("tags_parent_differs", sql`${table.parentId} <> ${table.id}`),
  ],
)

export const memoTags = sqliteTable(
  "memo_tags",
  {
    memoKey: defineMemoKeyColumn(),
    tagId: text("tag_id")
      .notNull()
      .references(() => tags.id, { onDelete: "cascade" }),
  },
  table => [
    primaryKey({ columns: [table.memoKey, table.tagId] }),
    index("memo_tags_tag").on(table.tagId, table.memoKey),
  ],
)
