import type { Attachment } from "@/lib/attachments/attachmentRepository"

export interface PageSize {
  width: number
  height: number
}

export interface PageProps {
  attachment: Attachment
  uri: string
  /** The accessible name. */
  name: string
  size: PageSize
  /** False for the pages on either side, which hold no player. */
  isActive: boolean
  /** Keeps horizontal drags inside the page, while it is zoomed or scrubbed. */
  onLockPaging: (isLocked: boolean) => void
}
