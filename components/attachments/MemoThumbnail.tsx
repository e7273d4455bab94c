import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import type { MemoSummary } from "@/lib/memos/memoSummary"

import { Thumbnail } from "./Thumbnail"

const THUMBNAIL_SIZE = 60

/** A row's first thumbnail, or a warning that leads the user to an attachment that was not saved. */
export function MemoThumbnail({ memo }: { memo: MemoSummary }) {
  const { t } = useTranslation()
  if (memo.hasFailedAttachment) {
    return (
      <View
        role="img"
        aria-label={t("attachments.failedTitles.unknown")}
        className="items-center justify-center rounded-control bg-red-tint"
        style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
      >
        <Icon icon={TriangleAlert} color="red-text" />
      </View>
    )
  }
  return memo.thumbnailPath ? <Thumbnail path={memo.thumbnailPath} width={THUMBNAIL_SIZE} /> : null
}
