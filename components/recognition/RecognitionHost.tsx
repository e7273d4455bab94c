export function RecognitionHost() {
  return null
}
