import { atom, useAtom, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { CaptureAction } from "@/components/navigation/routes"
import { TipsButton } from "@/components/tips/TipsButton"
import { mergeClassNames } from "@/components/ui/classNames"
import { ListGroup } from "@/components/ui/ListGroup"
import { Sheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { Template } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useSettings } from "@/lib/settings/settingsQueries"

import { CaptureShortcuts } from "./CaptureShortcuts"
import { TEMPLATE_DISPLAY_ORDER } from "./templateAppearance"
import { TemplateRow } from "./TemplateRow"
import { useOpenNewMemo } from "./useOpenNewMemo"

const templatePickerAtom = atom<{ eventDate?: IsoDate } | null>(null)

/** Returns a function that opens the Template Picker for a memo on `eventDate`, or today. */
export function useOpenTemplatePicker(): (eventDate?: IsoDate) => void {
  const setRequest = useSetAtom(templatePickerAtom)
  return eventDate => setRequest({ eventDate })
}

export function TemplatePickerHost() {
  const [request, setRequest] = useAtom(templatePickerAtom)
  const { t } = useTranslation()
  const { defaultTemplate } = useSettings()
  const openNewMemo = useOpenNewMemo()
  const isShortWindow = useIsShortWindow()
  const isLargeText = useIsLargeText()
  const templates = [...new Set([defaultTemplate, ...TEMPLATE_DISPLAY_ORDER])]

  function selectTemplate(template: Template, captureAction?: CaptureAction): void {
    setRequest(null)
    openNewMemo({ template, ...request }, captureAction)
  }

  return (
    <Sheet isOpen={request !== null} onClose={() => setRequest(null)}>
      <SheetBody title={t("memos.newMemo")} titleAction={<TipsButton screenId="templatePicker" />}>
        <View className={mergeClassNames("gap-3", isShortWindow && "flex-row")}>
          <ListGroup hasIconRows className="shrink grow">
            {templates.map(template => (
              <TemplateRow
                key={template}
                template={template}
                isDefault={template === defaultTemplate}
                hasDescription={!isShortWindow && !isLargeText}
                onPress={() => selectTemplate(template)}
              />
            ))}
          </ListGroup>
          <CaptureShortcuts
            isVertical={isShortWindow}
            onSelect={action =>
              selectTemplate(action === "receipt" ? "finance" : "general", action)
            }
          />
        </View>
      </SheetBody>
    </Sheet>
  )
}
