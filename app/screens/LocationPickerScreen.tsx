export function LocationPickerScreen() {
  return null
}
