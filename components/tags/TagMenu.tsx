import { useSetAtom } from "jotai"
import CornerDownRight from "lucide-react-native/icons/corner-down-right"
import NotebookText from "lucide-react-native/icons/notebook-text"
import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { SheetBody } from "@/components/ui/SheetBody"
import { useConfirmDeletion } from "@/components/ui/useConfirmDeletion"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { useDeleteTag } from "@/lib/tags/tagQueries"
import { MAX_TAG_DEPTH } from "@/lib/tags/tagRules"
import { formatTagPath, type TagNode } from "@/lib/tags/tagTree"

export type TagAction =
  { type: "create"; parent: TagNode | null } | { type: "menu" | "rename" | "move"; node: TagNode }

interface TagMenuProps {
  node: TagNode
  onChangeAction: (action: TagAction | null) => void
}

export function TagMenu({ node, onChangeAction }: TagMenuProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmDeletion = useConfirmDeletion()
  const setFilter = useSetAtom(memoFilterAtom)
  const deleteTag = useDeleteTag()
  const canHaveChildren = node.ancestors.length + 1 < MAX_TAG_DEPTH

  function showTaggedMemos(): void {
    onChangeAction(null)
    setFilter({ ...EMPTY_FILTER, tagIds: [node.id] })
    navigation.navigate("Tabs", { screen: "Memos" }, { pop: true })
  }

  function requestDeletion(): void {
    onChangeAction(null)
    const title = t("tags.deleteTitle", { name: node.name })
    const hasChildren = node.children.length > 0
    const message = t(hasChildren ? "tags.deleteMessageWithChildren" : "tags.deleteMessage")
    confirmDeletion({ title, message }, () => deleteTag.mutate(node.id))
  }

  return (
    <SheetBody title={formatTagPath(node)}>
      <ListGroup>
        <MenuRow icon={NotebookText} title={t("tags.showMemos")} onPress={showTaggedMemos} />
        {canHaveChildren && (
          <MenuRow
            icon={Plus}
            title={t("tags.addChild")}
            onPress={() => onChangeAction({ type: "create", parent: node })}
          />
        )}
        <MenuRow
          icon={Pencil}
          title={t("tags.rename")}
          onPress={() => onChangeAction({ type: "rename", node })}
        />
        <MenuRow
          icon={CornerDownRight}
          title={t("tags.move")}
          onPress={() => onChangeAction({ type: "move", node })}
        />
      </ListGroup>
      <ListGroup>
        <MenuRow isDestructive icon={Trash} title={t("common.delete")} onPress={requestDeletion} />
      </ListGroup>
    </SheetBody>
  )
}
