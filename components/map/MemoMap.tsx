export function MemoMap() {
  return null
}
