import { sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { listWords } from "@/lib/search/tokens"

export async function readVocabulary(database: Database) {
  return new Map(
    await database.values<[string, number]>(
      sql`select word, reference_count from search_words order by word`,
    ),
  )
}

/** Returns what the vocabulary must hold, according to the FTS5 index itself. */
export async function countIndexedWords(database: Database) {
  await database.run(sql`create virtual table if not exists temp.indexed_tokens
    using fts5vocab(main, memo_search_index, row)`)
  const rows = await database.values<[string, number]>(sql`select term, cnt from indexed_tokens`)
  return new Map(rows.filter(([token]) => listWords(token).length > 0))
}
