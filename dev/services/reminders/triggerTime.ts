import type { NotificationTrigger } from "@/lib/services/reminderServices"

/** Returns when a phone would next fire `trigger`. A day that a month lacks overflows, as there. */
export function getNextTriggerTime(trigger: NotificationTrigger, now: number): number {
  if (trigger.type === "date") return trigger.time
  const start = new Date(now)
  const [year, month, day] = [start.getFullYear(), start.getMonth(), start.getDate()]
  for (let offset = 0; ; offset++) {
    const candidate =
      trigger.type === "monthly"
        ? new Date(year, month + offset, trigger.dayOfMonth, trigger.hour, trigger.minute)
        : new Date(year, month, day + offset, trigger.hour, trigger.minute)
    const matchesWeekday = trigger.type !== "weekly" || candidate.getDay() === trigger.weekday
    if (matchesWeekday && candidate.getTime() > now) return candidate.getTime()
  }
}
