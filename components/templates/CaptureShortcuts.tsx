import Camera from "lucide-react-native/icons/camera"
import Mic from "lucide-react-native/icons/mic"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { CaptureAction } from "@/components/navigation/routes"
import { Button } from "@/components/ui/Button"

const SHORTCUTS = [
  { action: "photo", icon: Camera },
  { action: "voice", icon: Mic },
  { action: "receipt", icon: ReceiptText },
] as const

interface CaptureShortcutsProps {
  isVertical: boolean
  onSelect: (action: CaptureAction) => void
}

export function CaptureShortcuts({ isVertical, onSelect }: CaptureShortcutsProps) {
  const { t } = useTranslation()
  return (
    <View className={isVertical ? "min-w-1/3 gap-2" : "flex-row flex-wrap gap-2"}>
      {SHORTCUTS.map(({ action, icon }) => (
        <Button
          key={action}
          isCompact
          variant="secondary"
          icon={icon}
          label={t(`memos.captureActions.${action}`)}
          onPress={() => onSelect(action)}
          className="min-h-12 min-w-[30%] grow gap-1.5 bg-field px-2"
        />
      ))}
    </View>
  )
}
