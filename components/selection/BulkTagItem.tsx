import TagIcon from "lucide-react-native/icons/tag"
import { useTranslation } from "react-i18next"

import { TagPicker } from "@/components/tags/TagPicker"
import { BottomBarItem } from "@/components/ui/BottomBar"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useShowToast } from "@/components/ui/Toast"
import type { SetTagLinksInput } from "@/lib/tags/memoTagRepository"
import { useSetTagLinks } from "@/lib/tags/tagQueries"

export function BulkTagItem({ memoKeys }: { memoKeys: number[] }) {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const setTagLinks = useSetTagLinks()
  const [sheet, openSheet] = useSheet()

  function offerUndo(change: SetTagLinksInput, name: string): void {
    showToast({
      message: t(change.isLinked ? "selection.tagAdded" : "selection.tagRemoved", {
        name,
        count: change.memoKeys.length,
      }),
      action: {
        label: t("common.undo"),
        onPress: () => setTagLinks.mutate({ ...change, isLinked: !change.isLinked }),
      },
    })
  }

  return (
    <>
      <BottomBarItem
        icon={TagIcon}
        label={t("tags.title")}
        disabled={memoKeys.length === 0}
        onPress={openSheet}
      />
      <Sheet {...sheet} isFullHeight>
        <TagPicker memoKeys={memoKeys} onChange={offerUndo} onDone={sheet.onClose} />
      </Sheet>
    </>
  )
}
