import Info from "lucide-react-native/icons/info"
import Settings from "lucide-react-native/icons/settings"
import Tags from "lucide-react-native/icons/tags"
import { useTranslation } from "react-i18next"

import { LibraryFooter } from "@/components/more/LibraryFooter"
import { useRootNavigation } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Screen>
      <ScreenHeader isTab title={t("common.tabs.More")} tipsScreenId="more" />
      <ScreenScrollView>
        <ListGroup hasIconRows>
          <ListRow
            hasChevron
            title={t("tags.title")}
            leading={<IconTile icon={Tags} hue="teal" />}
            onPress={() => navigation.navigate("Tags")}
          />
        </ListGroup>
        <ListGroup hasIconRows className="mt-4">
          <ListRow
            hasChevron
            title={t("settings.title")}
            leading={<IconTile icon={Settings} hue="teal" />}
            onPress={() => navigation.navigate("Settings")}
          />
          <ListRow
            hasChevron
            title={t("about.title")}
            leading={<IconTile icon={Info} hue="blue" />}
            onPress={() => navigation.navigate("About")}
          />
        </ListGroup>
        <LibraryFooter />
      </ScreenScrollView>
    </Screen>
  )
}
