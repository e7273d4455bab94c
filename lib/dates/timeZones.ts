const MINUTES_PER_DAY = 24 * 60
const MAX_UTC_OFFSET_MINUTES = 18 * 60
const UTC_OFFSET_PATTERN = /^ ?(?:GMT|UTC)?([+-])(\d{1,2}):?(\d{2})?(?!\d)/

interface ZoneFormats {
  day: Intl.DateTimeFormat
  time: Intl.DateTimeFormat
}

// Constructing a format is slow in Hermes. Null marks a zone that the system does not know.
const formatsByZone = new Map<string, ZoneFormats | null>()

/** Parses "+09:00", "-0500" or "GMT+2" into minutes east of UTC. */
export function parseUtcOffset(text: string): number | undefined {
  const [, sign, hours, minutes = 0] = UTC_OFFSET_PATTERN.exec(text) ?? []
  const magnitude = Number(hours) * 60 + Number(minutes)
  if (!sign || magnitude > MAX_UTC_OFFSET_MINUTES) return undefined
  return sign === "-" ? 0 - magnitude : magnitude
}

function createZoneFormats(timeZone: string): ZoneFormats | null {
  try {
    return {
      day: new Intl.DateTimeFormat("en-GB", { timeZone, day: "numeric" }),
      time: new Intl.DateTimeFormat("en-GB", {
        timeZone,
        hour: "2-digit",
        minute: "2-digit",
        hourCycle: "h23",
      }),
    }
  } catch {
    return null
  }
}

/** Returns the offset of the IANA zone `timeZone` at `time`, or undefined for an unknown zone. */
export function getZoneOffsetMinutes(timeZone: string, time: number): number | undefined {
  if (!formatsByZone.has(timeZone)) formatsByZone.set(timeZone, createZoneFormats(timeZone))
  const formats = formatsByZone.get(timeZone)
  if (!formats) return parseUtcOffset(timeZone)

  // Only the digits are read, because punctuation and field order differ between systems.
  const [hour = 0, minute = 0] = formats.time.format(time).match(/\d+/g)?.map(Number) ?? []
  const utcDate = new Date(time)
  const difference = ((hour % 24) - utcDate.getUTCHours()) * 60 + minute - utcDate.getUTCMinutes()
  const isSameDay = parseInt(formats.day.format(time), 10) === utcDate.getUTCDate()
  return isSameDay ? difference : difference - Math.sign(difference) * MINUTES_PER_DAY
}
