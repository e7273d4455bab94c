import { and, desc, eq, ne, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, moneyEntries } from "@/lib/database/schema"

/** Returns the category of the latest expense whose memo title or note is `merchant`, or "". */
export async function findMerchantCategory(database: Database, merchant: string): Promise<string> {
  const [entry] = await database
    .select({ category: moneyEntries.category })
    .from(moneyEntries)
    .innerJoin(memos, eq(memos.key, moneyEntries.memoKey))
    .where(
      and(
        eq(moneyEntries.direction, "expense"),
        ne(moneyEntries.category, ""),
        sql`${merchant} collate nocase in (${memos.title}, ${moneyEntries.note})`,
      ),
    )
    .orderBy(desc(moneyEntries.key))
    .limit(1)
  return entry?.category ?? ""
}
