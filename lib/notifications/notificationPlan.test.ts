import { expect, it } from "vitest"

import { toIsoDate } from "@/lib/dates/isoDate"
import type { Reminder } from "@/lib/schedules/reminderRepository"
import { getStartTime, type ScheduleFields } from "@/lib/schedules/schedule"
import { buildSchedule } from "@/test/reminderBuilders"

import { planNotifications, type NotificationPlan } from "./notificationPlan"

const DAILY = buildSchedule("daily", "2027-04-01T20:00")

/** The default time is a Wednesday morning. Schedule ids are the indexes. */
function createPlan(
  schedules: ScheduleFields[],
  { now = "2027-04-14T07:00", isDone = false } = {},
) {
  const reminders = schedules.map(
    (fields, index) =>
      ({ ...fields, scheduleId: String(index), fireAt: getStartTime(fields), isDone }) as Reminder,
  )
  return planNotifications(reminders, Date.parse(now))
}

function buildOneOffs(count: number, localTime: string) {
  return Array.from({ length: count }, () => buildSchedule("none", localTime))
}

function listRepeatingTriggers(plan: NotificationPlan) {
  return plan.notifications.map(({ trigger }) => trigger).filter(({ type }) => type !== "date")
}

function listDatedDays(plan: NotificationPlan) {
  return plan.notifications.flatMap(({ trigger }) =>
    trigger.type === "date" ? toIsoDate(trigger.time).slice(5) : [],
  )
}

it("uses one repeating trigger for a daily schedule", () => {
  expect(listRepeatingTriggers(createPlan([DAILY]))).toEqual([
    { type: "daily", hour: 20, minute: 0 },
  ])
})

it("uses one repeating trigger per weekday", () => {
  const plan = createPlan([buildSchedule("weekly", "2027-04-01T08:30", [0, 5])])

  expect(listRepeatingTriggers(plan)).toEqual([
    { type: "weekly", weekday: 5, hour: 8, minute: 30 },
    { type: "weekly", weekday: 0, hour: 8, minute: 30 },
  ])
})

it("uses a repeating trigger for a monthly schedule up to day 28", () => {
  const plan = createPlan([buildSchedule("monthly", "2027-01-28T09:00")])

  expect(listRepeatingTriggers(plan)).toEqual([
    { type: "monthly", dayOfMonth: 28, hour: 9, minute: 0 },
  ])
})

it("moves monthly day 31 to the last day of shorter months", () => {
  const plan = createPlan([buildSchedule("monthly", "2027-01-31T09:00")], {
    now: "2027-02-01T00:00",
  })

  expect(listDatedDays(plan)).toEqual(["02-28", "03-31", "04-30", "05-31", "06-30", "07-31"])
})

it("covers the next 35 days with dated triggers before a future start", () => {
  const days = listDatedDays(createPlan([buildSchedule("daily", "2027-04-20T08:00")]))

  expect([days[0], days.at(-1), days.length]).toEqual(["04-20", "05-19", 30])
})

it("repeats once the trigger's next occurrence is the start", () => {
  const plan = createPlan([buildSchedule("daily", "2027-04-15T06:00")])

  expect(plan.notifications).toMatchObject([{ trigger: { type: "daily" } }])
})

it("gives only today's weekday dated triggers when a habit is done early", () => {
  const plan = createPlan([DAILY], { isDone: true })

  expect(listRepeatingTriggers(plan)).toMatchObject(
    [4, 5, 6, 0, 1, 2].map(weekday => ({ weekday })),
  )
  expect(listDatedDays(plan)).toEqual(["04-21", "04-28", "05-05", "05-12", "05-19", "05-26"])
})

it("keeps a done habit's plain trigger when the limit has no room", () => {
  const plan = createPlan([DAILY, ...buildOneOffs(53, "2028-01-01T09:00")], { isDone: true })

  expect(listRepeatingTriggers(plan)).toMatchObject([{ type: "daily" }])
  expect(plan.omittedScheduleIds).toEqual([])
})

it("keeps the soonest 64 requests and names the schedule left out", () => {
  const plan = createPlan([
    ...buildOneOffs(1, "2027-06-01T09:00"),
    ...buildOneOffs(64, "2027-05-01T09:00"),
  ])

  expect(plan.notifications).toHaveLength(64)
  expect(plan.omittedScheduleIds).toEqual(["0"])
})

it("names a weekly schedule that loses one of its weekdays to the limit", () => {
  const weekly = buildSchedule("weekly", "2027-04-01T08:00", [1, 4])

  const plan = createPlan([weekly, ...buildOneOffs(63, "2027-04-16T09:00")])

  expect(plan.omittedScheduleIds).toEqual(["0"])
})

it("plans nothing for a one-off that has fired", () => {
  expect(createPlan(buildOneOffs(1, "2027-04-14T07:00"))).toEqual({
    notifications: [],
    omittedScheduleIds: [],
  })
})
