import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldError } from "@/components/ui/FieldError"
import { Icon } from "@/components/ui/Icon"
import { ListGroup } from "@/components/ui/ListGroup"
import { OptionRow } from "@/components/ui/OptionRow"
import { SheetBody } from "@/components/ui/SheetBody"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useMoveTag, useTagTree } from "@/lib/tags/tagQueries"
import type { TagNode } from "@/lib/tags/tagTree"

import { TagTreeGroup } from "./TagTreeGroup"

/** Lists every tag as a target, so that a refused move can say why it is refused. */
export function MoveTagForm({ node, onDone }: { node: TagNode; onDone: () => void }) {
  const { t } = useTranslation()
  const roots = useTagTree().data?.roots ?? []
  const moveTag = useMoveTag()

  function moveUnderParent(parentId: string | null): void {
    moveTag.mutate({ tagId: node.id, parentId }, { onSuccess: onDone })
  }

  return (
    <SheetBody
      title={t("tags.moveTitle", { name: node.name })}
      header={<FieldError message={moveTag.error && getErrorMessage(moveTag.error, t)} />}
    >
      <ListGroup>
        <OptionRow
          title={t("tags.topLevel")}
          leading={
            <View className="-mr-0.5 pl-7.5">
              <Icon icon={ArrowUpToLine} size={18} color="secondary" />
            </View>
          }
          isSelected={node.parentId === null}
          onPress={() => moveUnderParent(null)}
        />
      </ListGroup>
      <TagTreeGroup
        roots={roots}
        getRowControl={target => ({
          role: "radio",
          "aria-checked": target.id === node.parentId,
          trailing: target.id === node.parentId && (
            <Icon icon={Check} size={20} strokeWidth={2.5} />
          ),
          onPress: () => moveUnderParent(target.id),
        })}
      />
    </SheetBody>
  )
}
