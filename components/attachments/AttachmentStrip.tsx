export function AttachmentStrip(_props: { memoKey: number }) {
  return null
}
