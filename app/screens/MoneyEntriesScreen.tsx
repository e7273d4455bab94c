import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CategoryMenu } from "@/components/categories/CategoryMenu"
import { FilterPills } from "@/components/filter/FilterPills"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { EntryList } from "@/components/statistics/EntryList"
import { ScopeSummary } from "@/components/statistics/ScopeSummary"
import { Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"

export function MoneyEntriesScreen({ route, navigation }: RootScreenProps<"MoneyEntries">) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const scope = route.params
  const { category, currency } = scope
  const title =
    category === undefined
      ? t("statistics.amountsInCurrency", { currency })
      : category || t("statistics.categories.none")

  return (
    <Screen>
      <ScreenHeader title={title} tipsScreenId="moneyEntries">
        {category ? (
          <CategoryMenu
            category={category}
            onRenamed={storedName => navigation.setParams({ category: storedName })}
          />
        ) : null}
      </ScreenHeader>
      <FilterPills />
      <EntryList
        scope={scope}
        bottomInset={insets.bottom}
        header={
          <ScopeSummary
            scope={scope}
            onOpenScope={openedScope => navigation.push("MoneyEntries", openedScope)}
          />
        }
        emptyState={
          <Text color="secondary" className="px-8 py-10 text-center">
            {t("statistics.noEntries")}
          </Text>
        }
      />
    </Screen>
  )
}
