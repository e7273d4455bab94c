/** Moves the phone to another time zone. Each test starts in UTC. */
export function setTimeZone(timeZone: string) {
  process.env.TZ = timeZone
}
