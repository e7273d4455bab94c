export function AttachmentHost() {
  return null
}
