import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { useIsFileMissing } from "@/lib/attachments/attachmentQueries"
import { useServices } from "@/lib/services/servicesContext"

import { AudioPage } from "./AudioPage"
import { MissingFileState } from "./FileStates"
import { FileSummary } from "./FileSummary"
import { ImagePage } from "./ImagePage"
import { ModelPage } from "./ModelPage"
import type { PageProps } from "./pageProps"
import { PdfView } from "./PdfView"
import { VideoPage } from "./VideoPage"

export function ViewerPage(props: Omit<PageProps, "uri">) {
  const { attachment, isActive, onLockPaging } = props
  const uri = resolveStoredPath(useServices().fileStore, attachment.fileUri)
  const isFileMissing = useIsFileMissing(attachment)
  if (isFileMissing) return <MissingFileState />

  switch (attachment.kind) {
    case "image":
    case "drawing":
      return <ImagePage {...props} uri={uri} />
    case "video":
      return <VideoPage {...props} uri={uri} />
    case "audio":
      return <AudioPage {...props} uri={uri} />
    case "usdz":
      return <ModelPage {...props} uri={uri} />
    case "pdf":
      return isActive ? (
        <PdfView uri={uri} onZoomChange={onLockPaging} />
      ) : (
        <FileSummary attachment={attachment} />
      )
  }
}
