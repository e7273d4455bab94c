import { atom, useAtom, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"

import type { CaptureAction } from "@/components/navigation/routes"
import { TipsButton } from "@/components/tips/TipsButton"
import { Badge } from "@/components/ui/Badge"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { Template } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useSettings } from "@/lib/settings/settingsQueries"

import { CaptureShortcuts } from "./CaptureShortcuts"
import { TEMPLATE_APPEARANCES, TEMPLATE_DISPLAY_ORDER } from "./templateAppearance"
import { useOpenNewMemo } from "./useOpenNewMemo"

const templatePickerAtom = atom<{ eventDate?: IsoDate } | null>(null)

/** Returns a function that opens the Template Picker for a memo on `eventDate`, or today. */
export function useOpenTemplatePicker(): (eventDate?: IsoDate) => void {
  const setRequest = useSetAtom(templatePickerAtom)
  return eventDate => setRequest({ eventDate })
}

interface TemplateRowProps {
  template: Template
  isDefault: boolean
  onPress: () => void
}

function TemplateRow({ template, isDefault, onPress }: TemplateRowProps) {
  const { t } = useTranslation()
  const name = t(`memos.templates.${template}.name`)
  const description = t(`memos.templates.${template}.description`)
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

export function TemplatePickerHost() {
  const [request, setRequest] = useAtom(templatePickerAtom)
  const { t } = useTranslation()
  const { defaultTemplate } = useSettings()
  const openNewMemo = useOpenNewMemo()
  const templates = [...new Set([defaultTemplate, ...TEMPLATE_DISPLAY_ORDER])]

  function selectTemplate(template: Template, captureAction?: CaptureAction): void {
    setRequest(null)
    openNewMemo({ template, ...request }, captureAction)
  }

  return (
    <Sheet isOpen={request !== null} onClose={() => setRequest(null)}>
      <SheetBody title={t("memos.newMemo")} titleAction={<TipsButton screenId="templatePicker" />}>
        <ListGroup hasIconRows>
          {templates.map(template => (
            <TemplateRow
              key={template}
              template={template}
              isDefault={template === defaultTemplate}
              onPress={() => selectTemplate(template)}
            />
          ))}
        </ListGroup>
        <CaptureShortcuts
          onSelect={action => selectTemplate(action === "receipt" ? "finance" : "general", action)}
        />
      </SheetBody>
    </Sheet>
  )
}
