import { useTranslation } from "react-i18next"

import { NameForm } from "@/components/ui/NameForm"
import { MAX_TAG_NAME_LENGTH } from "@/lib/database/schema"
import { useCreateTag, useRenameTag } from "@/lib/tags/tagQueries"
import type { TagNode } from "@/lib/tags/tagTree"

export function CreateTagForm({ parent, onDone }: { parent: TagNode | null; onDone: () => void }) {
  const { t } = useTranslation()
  const createTag = useCreateTag()
  return (
    <NameForm
      title={parent ? t("tags.newChildTag", { name: parent.name }) : t("tags.newTag")}
      label={t("tags.name")}
      submitLabel={t("tags.create")}
      characterLimit={MAX_TAG_NAME_LENGTH}
      mutation={createTag}
      onSubmit={name =>
        createTag.mutate({ name, parentId: parent?.id ?? null }, { onSuccess: onDone })
      }
    />
  )
}

export function RenameTagForm({ node, onDone }: { node: TagNode; onDone: () => void }) {
  const { t } = useTranslation()
  const renameTag = useRenameTag()
  return (
    <NameForm
      title={t("tags.renameTitle")}
      label={t("tags.name")}
      submitLabel={t("common.save")}
      characterLimit={MAX_TAG_NAME_LENGTH}
      initialName={node.name}
      mutation={renameTag}
      onSubmit={name => renameTag.mutate({ tagId: node.id, name }, { onSuccess: onDone })}
    />
  )
}
