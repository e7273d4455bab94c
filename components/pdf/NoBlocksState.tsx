import FileDown from "lucide-react-native/icons/file-down"
import Image from "lucide-react-native/icons/image"
import TextAlignStart from "lucide-react-native/icons/text-align-start"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

export function NoBlocksState({ onOpenPicker }: { onOpenPicker: () => void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={{
        left: { icon: TextAlignStart, hue: "blue" },
        center: { icon: FileDown, hue: "pink" },
        right: { icon: Image, hue: "green" },
      }}
      title={t("pdf.emptyTitle")}
      message={t("errors.pdfEmpty")}
    >
      <Button variant="inverse" label={t("pdf.chooseMemos")} onPress={onOpenPicker} />
    </EmptyState>
  )
}
