import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { TagManager } from "@/components/tags/TagManager"
import type { TagAction } from "@/components/tags/TagMenu"
import { TagSheets } from "@/components/tags/TagSheets"
import { IconButton } from "@/components/ui/IconButton"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useTagTree } from "@/lib/tags/tagQueries"

export function TagsScreen() {
  const { t } = useTranslation()
  const treeQuery = useTagTree()
  const [action, setAction] = useState<TagAction | null>(null)
  const createRootTag = (): void => setAction({ type: "create", parent: null })

  return (
    <Screen>
      <ScreenHeader title={t("tags.title")} tipsScreenId="tags">
        <IconButton icon={Plus} label={t("tags.newTag")} onPress={createRootTag} />
      </ScreenHeader>
      <QueryBoundary query={treeQuery}>
        {tree => (
          <TagManager
            tree={tree}
            onCreateTag={createRootTag}
            onOpenMenu={node => setAction({ type: "menu", node })}
          />
        )}
      </QueryBoundary>
      <TagSheets action={action} onChangeAction={setAction} />
    </Screen>
  )
}
