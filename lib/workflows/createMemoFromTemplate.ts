import type { Database } from "@/lib/database/database"
import type { Template } from "@/lib/database/schema"
import type { DateFormatter } from "@/lib/dates/dateFormatter"
import { createEventTime } from "@/lib/dates/eventTime"
import { getMinuteOfDay, toLocalDate, type IsoDate } from "@/lib/dates/isoDate"
import { createMemo, type Memo } from "@/lib/memos/memoRepository"
import { insertDefaultCycleSchedule } from "@/lib/schedules/scheduleRepository"

export interface TemplateInput {
  template: Template
  /** The memo's day, at the current clock time. Defaults to today. */
  eventDate?: IsoDate
}

export function createMemoFromTemplate(
  database: Database,
  { template, eventDate }: TemplateInput,
  formatDate: DateFormatter["formatDate"],
): Promise<Memo> {
  const now = new Date(database.clock.getCurrentTime())
  const eventTime = createEventTime(
    (eventDate ? toLocalDate(eventDate, getMinuteOfDay(now)) : now).getTime(),
  )
  const title = template === "diary" ? formatDate(eventTime.eventDate, "long") : ""

  return database.runTransaction(async transaction => {
    const memo = await createMemo(transaction, { template, title, eventTime, isProvisional: true })
    if (template === "cycle")
      await insertDefaultCycleSchedule(transaction, memo.key, memo.eventDate)
    return memo
  })
}
