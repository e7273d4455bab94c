export function DrawingButton(_props: { memoKey: number }) {
  return null
}
