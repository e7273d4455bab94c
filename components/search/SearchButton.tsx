import Search from "lucide-react-native/icons/search"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"

/** Looks like the search field, and opens the screen that has it. */
export function SearchButton() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Touchable
      aria-label={t("filter.search")}
      onPress={() => navigation.navigate("Search")}
      className="min-h-11 flex-1 flex-row items-center gap-2 rounded-control bg-card px-3"
    >
      <Icon icon={Search} size={20} color="secondary" />
      <Text color="secondary">{t("filter.search")}</Text>
    </Touchable>
  )
}
