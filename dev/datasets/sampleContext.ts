import type { Database } from "@/lib/database/database"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Services } from "@/lib/services/services"

/** What a feature needs to add its records to the sample memos. */
export interface SampleContext {
  database: Database
  services: Services
  getMemoByTitle: (title: string) => Memo
}
