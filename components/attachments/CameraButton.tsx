export function CameraButton(_props: { memoKey: number; startsOnMount: boolean }) {
  return null
}
