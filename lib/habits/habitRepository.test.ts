import { expect, it } from "vitest"

import { cycleCompletions } from "@/lib/database/schema"
import { formatEpochDay, listEpochDays, parseEpochDay } from "@/lib/dates/epochDay"
import { deleteSchedule, listSchedules, saveSchedule } from "@/lib/schedules/scheduleRepository"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"
import { buildSchedule, insertHabit } from "@/test/reminderBuilders"

import { calculateHabitStatistics } from "./habitHistory"
import { getHabitHistory, listHabits, setCompletion } from "./habitRepository"

/** A Wednesday. */
const TODAY = "2027-04-14"
const DAILY = buildSchedule("daily", "2027-04-05T08:00")
const WEDNESDAY_AND_SATURDAY = buildSchedule("weekly", "2027-04-01T08:00", [3, 6])

/** Stores a habit that was created on April 1 and done on `doneDaysOfApril`. */
async function createFixture(schedules: (typeof DAILY)[], doneDaysOfApril: number[]) {
  const clock = createFakeClock("2027-04-01T07:00")
  const database = await createTestDatabase(clock)
  const doneDates = doneDaysOfApril.map(day => `2027-04-${String(day).padStart(2, "0")}`)
  const { key: memoKey } = await insertHabit(database, { schedules, doneDates })
  const [schedule] = await listSchedules(database, memoKey)
  clock.setTime(`${TODAY}T12:00`)
  const getStatistics = async (date = TODAY) =>
    calculateHabitStatistics(await getHabitHistory(database, memoKey), parseEpochDay(date))
  return { clock, database, memoKey, schedule: schedule!, getStatistics }
}

it("leaves an unfinished today out of the statistics", async () => {
  const { getStatistics } = await createFixture([DAILY], [5, 6, 7, 12, 13])

  expect(await getStatistics()).toEqual({
    currentStreak: 2,
    bestStreak: 3,
    dueCount: 9,
    doneCount: 5,
  })
})

it("breaks the streak once a missed day is over", async () => {
  const { getStatistics } = await createFixture([DAILY], [12, 13])

  expect(await getStatistics("2027-04-15")).toMatchObject({ currentStreak: 0, bestStreak: 2 })
})

it("counts scheduled days only", async () => {
  const { getStatistics } = await createFixture([WEDNESDAY_AND_SATURDAY], [3, 7, 8, 10, 14])

  expect(await getStatistics()).toMatchObject({ currentStreak: 4, dueCount: 4, doneCount: 4 })
})

it("counts a day with two schedules once", async () => {
  const { getStatistics } = await createFixture([DAILY, WEDNESDAY_AND_SATURDAY], [10, 11, 12, 13])

  expect(await getStatistics()).toMatchObject({ currentStreak: 4, dueCount: 10 })
})

it("keeps the streak when the schedule gains weekdays", async () => {
  const { database, memoKey, schedule, getStatistics } = await createFixture(
    [WEDNESDAY_AND_SATURDAY],
    [3, 7, 10],
  )

  for (const weekdays of [
    [1, 3, 6],
    [1, 2, 3, 6],
  ]) {
    const fields = { ...WEDNESDAY_AND_SATURDAY, weekdays }
    await saveSchedule(database, { memoKey, scheduleId: schedule.id, fields })
  }

  expect(await getStatistics()).toMatchObject({ currentStreak: 3, dueCount: 3 })
})

it("keeps the streak across a time without a schedule", async () => {
  const { clock, database, memoKey, schedule, getStatistics } = await createFixture(
    [DAILY],
    [12, 13],
  )

  await deleteSchedule(database, schedule)
  clock.setTime("2027-05-01T07:00")
  await saveSchedule(database, { memoKey, fields: DAILY })

  expect(await getStatistics("2027-05-01")).toMatchObject({ currentStreak: 2 })
})

it("lists the status of the last seven days", async () => {
  const { database } = await createFixture([WEDNESDAY_AND_SATURDAY], [8])

  const [habit] = await listHabits(database, TODAY)

  expect(habit?.recentDays.map(({ status }) => status).join(" ")).toBe(
    "done unscheduled missed unscheduled unscheduled unscheduled due",
  )
})

it.each([89, 90, 91, 3650])("lists a streak of %i days", async dayCount => {
  const { database, memoKey } = await createFixture(
    [buildSchedule("daily", "2015-01-01T08:00")],
    [],
  )
  const days = listEpochDays(parseEpochDay(TODAY) - dayCount, dayCount)
  await database
    .insert(cycleCompletions)
    .values(days.map(day => ({ memoKey, doneOn: formatEpochDay(day) })))

  expect(await listHabits(database, TODAY)).toMatchObject([{ currentStreak: dayCount }])
})

it("ignores a second Done on the same day", async () => {
  const { database, memoKey } = await createFixture([DAILY], [14])

  expect(await setCompletion(database, { memoKey, date: TODAY, isDone: true })).toBe(false)
})

it("keeps lastDoneOn at the latest completion", async () => {
  const { database, memoKey } = await createFixture([DAILY], [14, 12, 6])

  await setCompletion(database, { memoKey, date: TODAY, isDone: false })

  expect(await listSchedules(database, memoKey)).toMatchObject([{ lastDoneOn: "2027-04-12" }])
})
