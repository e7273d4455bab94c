// Triggers in the migration mirror these tables into the FTS5 tables `memo_search_index` and
// `search_word_index`, and delete a word whose `reference_count` reaches 0.
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { defineMemoKeyColumn } from "./memos"

export const memoSearchTexts = sqliteTable("memo_search_texts", {
  memoKey: defineMemoKeyColumn().primaryKey(),
  indexedText: text("indexed_text").notNull(),
})

export const searchWords = sqliteTable("search_words", {
  key: integer("key").primaryKey(),
  word: text("word").notNull().unique(),
  referenceCount: integer("reference_count").notNull(),
})
