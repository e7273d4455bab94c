import Plus from "lucide-react-native/icons/plus"
import TagIcon from "lucide-react-native/icons/tag"
import { useTranslation } from "react-i18next"

import { TagPicker } from "@/components/tags/TagPicker"
import { Chip } from "@/components/ui/Chip"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useTagLinkCounts, useTagTree } from "@/lib/tags/tagQueries"
import { findTagNodes, formatTagPath } from "@/lib/tags/tagTree"

export function TagChips({ memoKey }: { memoKey: number }) {
  const { t } = useTranslation()
  const [sheet, openSheet] = useSheet()
  const tagIds = Object.keys(useTagLinkCounts([memoKey]).data ?? {})
  const tags = findTagNodes(useTagTree().data, tagIds)

  return (
    <>
      {tags.map(tag => (
        <Chip
          key={tag.id}
          icon={TagIcon}
          hue={tag.hue}
          label={formatTagPath(tag, 2)}
          onPress={openSheet}
        />
      ))}
      <Chip
        isPlaceholder
        icon={Plus}
        label={t("editor.tag")}
        aria-label={t("editor.addTag")}
        onPress={openSheet}
      />
      <Sheet {...sheet} isFullHeight>
        <TagPicker memoKeys={[memoKey]} onDone={sheet.onClose} />
      </Sheet>
    </>
  )
}
