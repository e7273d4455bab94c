import CalendarCheck from "lucide-react-native/icons/calendar-check"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"

/** The bottom padding that lets a list scroll clear of the button. */
export const TODAY_BUTTON_CLEARANCE = 72

export function TodayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation()
  return (
    <Button
      isCompact
      variant="inverse"
      icon={CalendarCheck}
      label={t("common.today")}
      maxFontScale={MAX_HEADER_FONT_SCALE}
      onPress={onPress}
      className="absolute right-4 bottom-3 rounded-full px-4 shadow-lg"
    />
  )
}
