import { addDays } from "date-fns/addDays"
import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { getDaysInMonth } from "date-fns/getDaysInMonth"
import { sql } from "drizzle-orm"
import * as fc from "fast-check"
import { expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { cycleCompletions, REPEATS, schedules } from "@/lib/database/schema"
import { toIsoDate } from "@/lib/dates/isoDate"
import { setCompletion } from "@/lib/habits/habitRepository"
import { createI18n } from "@/lib/i18n/i18n"
import { findScheduleError, type Schedule } from "@/lib/schedules/schedule"
import { deleteSchedule, setScheduleEnabled } from "@/lib/schedules/scheduleRepository"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"
import { createFakeScheduler } from "@/test/fakes/reminderServices"
import { insertHabit } from "@/test/reminderBuilders"

import { createNotificationSync } from "./notificationSync"

const { t } = createI18n()
const END_TIME = Date.parse("2028-06-01T00:00Z")
/** Skipping a day turns one daily trigger into six weekly and six dated ones. */
const SKIP_REQUEST_COUNT = 11

// Santiago changes its clocks at midnight, and Lord Howe by 30 minutes.
const timeZoneArbitrary = fc.constantFrom(
  "Europe/London",
  "America/Los_Angeles",
  "America/Santiago",
  "Asia/Tokyo",
  "Australia/Lord_Howe",
)
const sessionArbitrary = fc.record({
  timeZone: fc.option(timeZoneArbitrary, { freq: 2 }),
  isColdStart: fc.boolean(),
  newSchedules: fc.array(
    fc.record({
      repeat: fc.constantFrom(...REPEATS),
      startOffset: fc.integer({ min: -40, max: 40 }),
      minuteOfDay: fc.nat(1439),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
    { maxLength: 2 },
  ),
  edits: fc.array(
    fc.record({
      type: fc.constantFrom("done", "done", "done", "toggle", "delete"),
      index: fc.nat(),
    }),
    { maxLength: 4 },
  ),
  gapMinutes: fc.oneof(
    fc.integer({ min: 1, max: 1440 }),
    fc.integer({ min: 1440, max: 30 * 1440 }),
  ),
})
type Session = typeof sessionArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function listAllSchedules(database: Database) {
  return database
    .select()
    .from(schedules)
    .orderBy(sql`rowid`)
}

async function applyEdits(database: Database, session: Session, runSync: () => Promise<unknown>) {
  const now = database.clock.getCurrentTime()
  for (const { repeat, startOffset, minuteOfDay, weekdays } of session.newSchedules) {
    const startDate = toIsoDate(addDays(now, startOffset))
    const fields = {
      repeat,
      startDate,
      minuteOfDay,
      weekdays: repeat === "weekly" ? weekdays : null,
    }
    if (!findScheduleError(fields, now)) await insertHabit(database, { schedules: [fields] })
  }
  await runSync()
  for (const { type, index } of session.edits) {
    const rows = await listAllSchedules(database)
    const row = rows[index % rows.length]
    if (!row) continue
    if (type === "done")
      await setCompletion(database, { memoKey: row.memoKey, date: toIsoDate(now), isDone: true })
    if (type === "toggle") await setScheduleEnabled(database, { ...row, enabled: !row.enabled })
    if (type === "delete") await deleteSchedule(database, row)
  }
  await runSync()
}

/** The reference rule, written without the planner's day arithmetic. */
function listExpectedTimes(schedule: Schedule, days: Date[]) {
  if (schedule.repeat === "none") return [schedule.fireAt]
  const dayOfMonth = Number(schedule.startDate.slice(8))
  return days
    .filter(day => schedule.repeat !== "weekly" || schedule.weekdays?.includes(day.getDay()))
    .filter(
      day =>
        schedule.repeat !== "monthly" ||
        day.getDate() === Math.min(dayOfMonth, getDaysInMonth(day)),
    )
    .filter(day => toIsoDate(day) >= schedule.startDate)
    .map(day => new Date(day).setHours(0, schedule.minuteOfDay))
}

async function listExpectedOccurrences(database: Database, start: number, end: number) {
  const days = eachDayOfInterval({ start, end: addDays(end, 1) })
  const completions = await database.select().from(cycleCompletions)
  const today = toIsoDate(start)
  return (await listAllSchedules(database))
    .filter(schedule => schedule.enabled)
    .flatMap(schedule => {
      const isDoneToday = completions.some(
        row => row.memoKey === schedule.memoKey && row.doneOn === today,
      )
      return listExpectedTimes(schedule, days)
        .filter(time => time > start && time <= end)
        .map(time => ({
          key: `${schedule.id} ${time}`,
          time,
          isDone: isDoneToday && toIsoDate(time) === today,
        }))
    })
}

async function simulateYear(platform: "ios" | "android", timeZone: string, sessions: Session[]) {
  const clock = createFakeClock("2027-06-01T00:00Z")
  const database = await createTestDatabase(clock)
  const scheduler = createFakeScheduler(clock, platform)
  const coverage = { fullPlanCount: 0, skippedCount: 0 }
  let syncNotifications = createNotificationSync(database, scheduler)
  scheduler.changeTimeZone(timeZone)

  for (let index = 0; clock.getCurrentTime() < END_TIME; index++) {
    const session = sessions[index % sessions.length]!
    if (session.timeZone) scheduler.changeTimeZone(session.timeZone)
    if (session.isColdStart) syncNotifications = createNotificationSync(database, scheduler)
    await applyEdits(database, session, () =>
      syncNotifications({ t, permissions: scheduler.state.permissions }),
    )

    const alarmTimes = Array.from(scheduler.state.alarmsById.values(), alarm => alarm.time)
    const freeCount = 64 - alarmTimes.length
    // A full plan must still cover everything before the last request that it chose.
    const coveredUntil = freeCount > 0 ? Infinity : Math.max(...alarmTimes)
    const start = clock.getCurrentTime()
    clock.advanceTime((index < sessions.length ? session.gapMinutes : 30 * 1440) * 60_000)
    const expected = await listExpectedOccurrences(database, start, clock.getCurrentTime())
    const expectedKeys = new Set(expected.map(({ key }) => key))
    const deliveries = scheduler.deliverDueNotifications()
    const deliveredKeys = new Set(
      deliveries.map(({ id, deliveredAt }) => `${id.split("_")[0]} ${deliveredAt}`),
    )
    const required = expected.filter(({ isDone, time }) => !isDone && time < coveredUntil)
    const skipped = expected.filter(({ isDone }) => isDone && freeCount >= SKIP_REQUEST_COUNT)

    expect({
      unscheduled: [...deliveredKeys].filter(key => !expectedKeys.has(key)),
      duplicateCount: deliveries.length - deliveredKeys.size,
      missed: required.filter(({ key }) => !deliveredKeys.has(key)),
      afterDone: skipped.filter(({ key }) => deliveredKeys.has(key)),
    }).toEqual({ unscheduled: [], duplicateCount: 0, missed: [], afterDone: [] })
    coverage.fullPlanCount += Number(freeCount === 0)
    coverage.skippedCount += skipped.length
  }
  expect(scheduler.getPeakPendingCount()).toBeLessThanOrEqual(64)
  return coverage
}

it.each([
  { platform: "ios", seed: 5 },
  { platform: "android", seed: 6 },
] as const)(
  "delivers exactly the scheduled occurrences for a year on $platform",
  async ({ platform, seed }) => {
    const totals = { fullPlanCount: 0, skippedCount: 0 }
    const sessionsArbitrary = fc.array(sessionArbitrary, { minLength: 50, maxLength: 50 })
    const property = fc.asyncProperty(
      timeZoneArbitrary,
      sessionsArbitrary,
      async (timeZone, sessions) => {
        const coverage = await simulateYear(platform, timeZone, sessions)
        totals.fullPlanCount += coverage.fullPlanCount
        totals.skippedCount += coverage.skippedCount
      },
    )

    await fc.assert(property, { seed, numRuns: 4, endOnFailure: true })

    expect(totals.fullPlanCount).toBeGreaterThan(0)
    expect(totals.skippedCount).toBeGreaterThan(0)
  },
)
