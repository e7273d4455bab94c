import type { Repeat } from "@/lib/database/schema"
import { formatEpochDay, getLocalEpochDay, getWeekday } from "@/lib/dates/epochDay"
import { setCompletion } from "@/lib/habits/habitRepository"
import { createDayRule, listDueDays } from "@/lib/schedules/recurrence"
import { saveSchedule } from "@/lib/schedules/scheduleRepository"

import type { SampleContext } from "./sampleContext"

/** Days are offsets from today. */
interface SampleSchedule {
  title: string
  repeat: Repeat
  startOffset: number
  hour: number
  weekdayOffsets?: number[]
  /** A habit is done on all its other due days. */
  notDoneOffsets?: number[]
}

const SAMPLE_SCHEDULES: SampleSchedule[] = [
  {
    title: "Ten new kanji",
    repeat: "daily",
    startOffset: -40,
    hour: 21,
    notDoneOffsets: [0, -24, -31],
  },
  {
    title: "Morning stretch",
    repeat: "daily",
    startOffset: -50,
    hour: 8,
    notDoneOffsets: [-4, -9, -10, -27, -38],
  },
  {
    title: "Water the plants",
    repeat: "weekly",
    startOffset: -70,
    hour: 9,
    weekdayOffsets: [0, 3],
    notDoneOffsets: [-42],
  },
  { title: "Renew passport", repeat: "none", startOffset: 2, hour: 9 },
  { title: "Monthly transit pass", repeat: "monthly", startOffset: -13, hour: 8 },
  { title: "Farmers market", repeat: "weekly", startOffset: -11, hour: 10, weekdayOffsets: [3] },
]

export async function seedSampleReminders({
  database,
  getMemoByTitle,
}: SampleContext): Promise<void> {
  const today = getLocalEpochDay(database.clock.getCurrentTime())
  for (const sample of SAMPLE_SCHEDULES) {
    const memoKey = getMemoByTitle(sample.title).key
    const fields = {
      repeat: sample.repeat,
      startDate: formatEpochDay(today + sample.startOffset),
      minuteOfDay: sample.hour * 60,
      weekdays: sample.weekdayOffsets?.map(offset => getWeekday(today + offset)).sort() ?? null,
    }
    await saveSchedule(database, { memoKey, fields })
    if (!sample.notDoneOffsets) continue

    for (const day of listDueDays(createDayRule(fields), -Infinity, today)) {
      const isDone = !sample.notDoneOffsets.includes(day - today)
      await setCompletion(database, { memoKey, date: formatEpochDay(day), isDone })
    }
  }
}
