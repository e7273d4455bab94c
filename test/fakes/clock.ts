/** A clock that moves only when the test moves it. The default is a Wednesday. */
export function createFakeClock(initialTime = "2027-04-14T09:41:00Z") {
  let time = Date.parse(initialTime)
  return {
    getCurrentTime: () => time,
    /** Without an offset, `isoTime` is read in the current time zone. */
    setTime: (isoTime: string) => {
      time = Date.parse(isoTime)
    },
    advanceTime: (milliseconds: number) => {
      time += milliseconds
    },
  }
}
