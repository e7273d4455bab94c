import FilePlus from "lucide-react-native/icons/file-plus"
import { useTranslation } from "react-i18next"

import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

interface EmptyPaneProps {
  label: string
  onOpenPicker: () => void
}

export function EmptyPane({ label, onOpenPicker }: EmptyPaneProps) {
  const { t } = useTranslation()
  return (
    <Card className="flex-1">
      <Touchable onPress={onOpenPicker} className="flex-1 items-center justify-center gap-1 px-6">
        <IconTile icon={FilePlus} hue="blue" size={56} />
        <Text weight="semibold" className="pt-2 text-center">
          {label}
        </Text>
        <Text variant="label" color="secondary" numberOfLines={2} className="text-center">
          {t("compare.emptyPaneHint")}
        </Text>
      </Touchable>
    </Card>
  )
}
