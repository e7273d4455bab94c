import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/Badge"
import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"
import type { Template } from "@/lib/database/schema"

import { TEMPLATE_APPEARANCES } from "./templateAppearance"

interface TemplateRowProps {
  template: Template
  isDefault: boolean
  hasDescription: boolean
  onPress: () => void
}

export function TemplateRow({ template, isDefault, hasDescription, onPress }: TemplateRowProps) {
  const { t } = useTranslation()
  const name = t(`memos.templates.${template}.name`)
  const description = hasDescription ? t(`memos.templates.${template}.description`) : undefined
  const badgeLabel = t("memos.defaultTemplate")
  return (
    <ListRow
      isEmphasized
      aria-label={[name, description, isDefault && badgeLabel].filter(Boolean).join(", ")}
      title={name}
      subtitle={description}
      leading={<IconTile {...TEMPLATE_APPEARANCES[template]} />}
      trailing={isDefault && <Badge hue="brand" label={badgeLabel} />}
      onPress={onPress}
    />
  )
}
