import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { Icon } from "@/components/ui/Icon"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { ProgressRing } from "@/components/ui/ProgressRing"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import type { BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"

import { getBudgetAppearance } from "./budgetAppearance"
import { useBudgetLabels } from "./useBudgetLabels"

interface BudgetCardProps {
  budget: BudgetUsage
  month: Period
  onEdit: () => void
}

export function BudgetCard({ budget, month, onEdit }: BudgetCardProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isLargeText = useIsLargeText()
  const { name, balanceText, balanceColor, usageText, dailyText } = useBudgetLabels(budget, month)

  function openEntries(): void {
    navigation.navigate("MoneyEntries", {
      currency: budget.currency,
      dateRange: month,
      direction: "expense",
      category: budget.category ?? undefined,
    })
  }

  return (
    <ListGroup className="grow">
      <Touchable
        aria-label={[name, balanceText, dailyText].filter(Boolean).join(", ")}
        onPress={() => onEdit()}
        className={
          isLargeText ? "grow items-start gap-2 p-3.5" : "grow flex-row items-center gap-3.5 p-3.5"
        }
      >
        <ProgressRing
          {...getBudgetAppearance(budget)}
          size={64}
          ratio={budget.spentMinor / budget.limitMinor}
        />
        <View className={isLargeText ? "w-full" : "flex-1"}>
          <Text variant="label" weight="semibold" className="pr-7">
            {name}
          </Text>
          <Text isTabular variant="heading" color={balanceColor}>
            {balanceText}
          </Text>
          {dailyText !== null && (
            <Text isTabular variant="label" color="secondary">
              {dailyText}
            </Text>
          )}
        </View>
        <View className="absolute top-4 right-4">
          <Icon icon={Pencil} size={16} color="secondary" />
        </View>
      </Touchable>
      <ListRow
        hasChevron
        title={t("statistics.budgets.spent")}
        value={usageText}
        onPress={openEntries}
      />
    </ListGroup>
  )
}
