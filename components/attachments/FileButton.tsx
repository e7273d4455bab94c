export function FileButton(_props: { memoKey: number }) {
  return null
}
