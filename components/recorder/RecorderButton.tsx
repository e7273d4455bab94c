export function RecorderButton(_props: { memoKey: number; startsOnMount: boolean }) {
  return null
}
