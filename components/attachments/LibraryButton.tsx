export function LibraryButton(_props: { memoKey: number }) {
  return null
}
