import PenLine from "lucide-react-native/icons/pen-line"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { IconButton } from "@/components/ui/IconButton"

export function DrawingButton({ memoKey }: { memoKey: number }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()

  function openCanvas(): void {
    Keyboard.dismiss()
    navigation.navigate("Drawing", { memoKey })
  }

  return <IconButton icon={PenLine} label={t("drawing.add")} onPress={openCanvas} />
}
