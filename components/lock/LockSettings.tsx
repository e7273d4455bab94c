export function LockSettings() {
  return null
}
