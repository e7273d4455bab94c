import Bell from "lucide-react-native/icons/bell"
import Flame from "lucide-react-native/icons/flame"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

export function NoHabitsState({ onCreateHabit }: { onCreateHabit: () => void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={{
        left: { icon: Bell, hue: "blue" },
        center: TEMPLATE_APPEARANCES.cycle,
        right: { icon: Flame, hue: "orange" },
      }}
      title={t("habits.emptyTitle")}
      message={t("habits.emptyMessage")}
    >
      <Button icon={Plus} label={t("habits.createHabit")} onPress={onCreateHabit} />
    </EmptyState>
  )
}
