import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { RestoreOrImportButton } from "@/components/backup/RestoreOrImportButton"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { useOpenTemplatePicker } from "@/components/templates/TemplatePickerHost"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

const { diary, idea, finance } = TEMPLATE_APPEARANCES

export function EmptyLibraryState() {
  const { t } = useTranslation()
  const openTemplatePicker = useOpenTemplatePicker()
  return (
    <EmptyState
      illustration={{ left: diary, center: idea, right: finance }}
      title={t("memos.emptyTitle")}
      message={t("memos.emptyMessage")}
    >
      <Button icon={Plus} label={t("memos.createMemo")} onPress={openTemplatePicker} />
      <RestoreOrImportButton />
    </EmptyState>
  )
}
