import type { TFunction } from "i18next"
import AudioLines from "lucide-react-native/icons/audio-lines"
import Box from "lucide-react-native/icons/box"
import FileText from "lucide-react-native/icons/file-text"
import ImageIcon from "lucide-react-native/icons/image"
import PenLine from "lucide-react-native/icons/pen-line"
import Video from "lucide-react-native/icons/video"

import type { IconAppearance } from "@/components/ui/IconTile"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import type { AttachmentKind } from "@/lib/database/schema"

export const ATTACHMENT_APPEARANCES: Record<AttachmentKind, IconAppearance> = {
  image: { icon: ImageIcon, hue: "teal" },
  drawing: { icon: PenLine, hue: "green" },
  video: { icon: Video, hue: "pink" },
  audio: { icon: AudioLines, hue: "violet" },
  pdf: { icon: FileText, hue: "blue" },
  usdz: { icon: Box, hue: "orange" },
}

export function getThumbnailPath({ kind, fileUri, posterUri }: Attachment): string | null {
  return kind === "image" || kind === "drawing" ? fileUri : posterUri
}

export function getAspectRatio({ width, height }: Attachment): number {
  return width && height ? width / height : 1
}

/** Returns an accessible name such as "Photo, 1 of 4". */
export function getAttachmentName(
  { kind }: Attachment,
  index: number,
  total: number,
  t: TFunction,
): string {
  return t("attachments.name", { kind: t(`attachments.kinds.${kind}`), position: index + 1, total })
}
