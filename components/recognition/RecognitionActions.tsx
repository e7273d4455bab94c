import type { attachments } from "@/lib/database/schema"

export function RecognitionActions(_props: { attachment: typeof attachments.$inferSelect }) {
  return null
}
