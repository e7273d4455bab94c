import {
  DAYS_PER_WEEK,
  getLocalEpochDay,
  getLocalTime,
  getWeekday,
  type EpochDay,
} from "@/lib/dates/epochDay"
import {
  createDayRule,
  findNextDueDay,
  isClampedInShortMonths,
  listDueDays,
  type DayRule,
} from "@/lib/schedules/recurrence"
import type { Reminder } from "@/lib/schedules/reminderRepository"
import { findNextFireTime, getEarliestFireDay } from "@/lib/schedules/schedule"
import type { NotificationTrigger } from "@/lib/services/reminderServices"

/** iOS drops pending requests beyond this count. */
export const MAX_PENDING_COUNT = 64
const DATED_DAY_COUNT = 35
const MIN_DATED_COUNT = 6

export interface PlannedNotification {
  reminder: Reminder
  trigger: NotificationTrigger
  firstFireTime: number
}

export interface NotificationPlan {
  /** Soonest first. */
  notifications: PlannedNotification[]
  /** The schedules that the limit leaves out, wholly or on some of their weekdays. */
  omittedScheduleIds: string[]
}

interface Candidate {
  reminder: Reminder
  rule: DayRule
  isRepeating: boolean
  firstFireTime: number
}

function sortSoonestFirst<Item extends { firstFireTime: number }>(items: Item[]): Item[] {
  return items.sort((left, right) => left.firstFireTime - right.firstFireTime)
}

function getTimeOfDay({ minuteOfDay }: Reminder): { hour: number; minute: number } {
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 }
}

/** True if the system's repeating trigger, which knows no start date, fires on due days only. */
function canRepeat(rule: DayRule, earliestDay: EpochDay): boolean {
  if (rule.repeat === "none" || isClampedInShortMonths(rule)) return false
  return findNextDueDay({ ...rule, startDay: earliestDay }, earliestDay) >= rule.startDay
}

function createCandidate(reminder: Reminder, now: number): Candidate | null {
  const rule = createDayRule(reminder)
  const isRepeating = canRepeat(rule, getEarliestFireDay(reminder.minuteOfDay, now))
  const firstFireTime = findNextFireTime(reminder, now, reminder.isDone && !isRepeating)
  return firstFireTime === null ? null : { reminder, rule, isRepeating, firstFireTime }
}

function planDatedTriggers(
  { reminder, rule }: Candidate,
  firstDay: EpochDay,
  today: EpochDay,
): PlannedNotification[] {
  return listDueDays(rule, firstDay, today + DATED_DAY_COUNT, MIN_DATED_COUNT).map(day => {
    const time = getLocalTime(day, reminder.minuteOfDay)
    return { reminder, trigger: { type: "date", time }, firstFireTime: time }
  })
}

function planWeeklyTriggers(
  { reminder, rule }: Candidate,
  firstDay: EpochDay,
  dayCount: number,
): PlannedNotification[] {
  return listDueDays(rule, firstDay, firstDay + dayCount - 1).map(day => ({
    reminder,
    trigger: { type: "weekly", weekday: getWeekday(day), ...getTimeOfDay(reminder) },
    firstFireTime: getLocalTime(day, reminder.minuteOfDay),
  }))
}

function planTriggers(candidate: Candidate, today: EpochDay): PlannedNotification[] {
  const { reminder, rule, isRepeating, firstFireTime } = candidate
  const firstDay = getLocalEpochDay(firstFireTime)
  if (rule.repeat === "none") {
    return [{ reminder, trigger: { type: "date", time: firstFireTime }, firstFireTime }]
  }
  if (!isRepeating) return planDatedTriggers(candidate, firstDay, today)
  if (rule.repeat === "weekly") return planWeeklyTriggers(candidate, firstDay, DAYS_PER_WEEK)

  const trigger: NotificationTrigger =
    rule.repeat === "daily"
      ? { type: "daily", ...getTimeOfDay(reminder) }
      : { type: "monthly", dayOfMonth: rule.dayOfMonth, ...getTimeOfDay(reminder) }
  return [{ reminder, trigger, firstFireTime }]
}

/** Replaces the repeating trigger that would fire today with dated ones that start after today. */
function planTriggersWithoutToday(candidate: Candidate, today: EpochDay): PlannedNotification[] {
  if (candidate.rule.repeat === "monthly") return planDatedTriggers(candidate, today + 1, today)
  const rule: DayRule = { ...candidate.rule, repeat: "weekly", weekdays: [getWeekday(today)] }
  return [
    ...planWeeklyTriggers(candidate, today + 1, DAYS_PER_WEEK - 1),
    ...planDatedTriggers({ ...candidate, rule }, today + 1, today),
  ]
}

/** Plans at most `limit` pending notifications at `now`, in the phone's time zone. */
export function planNotifications(
  reminders: Reminder[],
  now: number,
  limit = MAX_PENDING_COUNT,
): NotificationPlan {
  const today = getLocalEpochDay(now)
  const candidates = sortSoonestFirst(
    reminders.flatMap(reminder => createCandidate(reminder, now) ?? []),
  )
  // Each candidate needs at least one request, so later ones cannot be among the soonest.
  const groups = candidates
    .slice(0, limit)
    .map(candidate => ({ candidate, notifications: planTriggers(candidate, today) }))

  let freeCount = limit - groups.flatMap(group => group.notifications).length
  for (const group of groups) {
    const { reminder, firstFireTime } = group.candidate
    if (!reminder.isDone || getLocalEpochDay(firstFireTime) !== today) continue
    const replacement = planTriggersWithoutToday(group.candidate, today)
    const addedCount = replacement.length - group.notifications.length
    // A needless notification is better than displacing another schedule's.
    if (addedCount > freeCount) continue
    group.notifications = replacement
    freeCount -= addedCount
  }

  const allNotifications = sortSoonestFirst(groups.flatMap(group => group.notifications))
  const notifications = allNotifications.slice(0, limit)
  const coveredReminders = new Set(notifications.map(({ reminder }) => reminder))
  for (const { reminder, trigger } of allNotifications.slice(limit)) {
    if (trigger.type !== "date") coveredReminders.delete(reminder)
  }
  const omittedScheduleIds = candidates
    .filter(({ reminder }) => !coveredReminders.has(reminder))
    .map(({ reminder }) => reminder.scheduleId)
  return { notifications, omittedScheduleIds }
}
