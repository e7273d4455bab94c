export function DrawingScreen() {
  return null
}
