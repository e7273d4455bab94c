import { capitalizeFirstLetter } from "@/lib/text/capitalization"

import type { IsoDate } from "./isoDate"

const DATE_STYLES = {
  /** April 14, 2027 */
  long: { year: "numeric", month: "long", day: "numeric" },
  /** Apr 14, 2027 */
  medium: { year: "numeric", month: "short", day: "numeric" },
  /** Apr 14 */
  monthDay: { month: "short", day: "numeric" },
  /** April 2027 */
  monthYear: { year: "numeric", month: "long" },
  /** Apr 2027 */
  monthYearShort: { year: "numeric", month: "short" },
  /** Wednesday, April 14 */
  weekdayMonthDay: { weekday: "long", month: "long", day: "numeric" },
  year: { year: "numeric" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthNarrow: { month: "narrow" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

export interface DateFormatter {
  formatDate: (date: IsoDate, style: DateStyle) => string
  /** Capitalizes the date: Spanish and French write months and weekdays in lower case. */
  formatDateHeading: (date: IsoDate, style: DateStyle) => string
  formatTime: (minuteOfDay: number) => string
  /** Weekday 0 is Sunday. */
  formatWeekday: (weekday: number, style?: "weekday" | "weekdayShort" | "weekdayNarrow") => string
}

export function createDateFormatter(locale: string, uses24HourClock: boolean): DateFormatter {
  // Constructing a format is slow in Hermes, so each one is created once, on first use.
  const formatsByName = new Map<string, Intl.DateTimeFormat>()

  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formatsByName.get(name) ??
      new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, { ...options, timeZone: "UTC" })
    formatsByName.set(name, format)
    return format
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    return getFormat(style, DATE_STYLES[style]).format(Date.parse(date))
  }

  // Japanese counts the hours from 0: half past noon is 午後0:30, and 午後12:30 is ambiguous.
  const twelveHourCycle = locale.startsWith("ja") ? "h11" : "h12"
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: twelveHourCycle }

  return {
    formatDate,
    formatDateHeading: (date, style) => capitalizeFirstLetter(formatDate(date, style)),
    formatTime: minuteOfDay =>
      getFormat("time", timeOptions).format(Date.UTC(2000, 0, 1, 0, minuteOfDay)),
    // 2023-01-01 was a Sunday.
    formatWeekday: (weekday, style = "weekday") => formatDate(`2023-01-0${weekday + 1}`, style),
  }
}
