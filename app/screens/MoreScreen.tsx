import Columns2 from "lucide-react-native/icons/columns-2"
import FileDown from "lucide-react-native/icons/file-down"
import Info from "lucide-react-native/icons/info"
import Settings from "lucide-react-native/icons/settings"
import Tags from "lucide-react-native/icons/tags"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { LandscapeColumns } from "@/components/layout/LandscapeColumns"
import { DataSection } from "@/components/more/DataSection"
import { LibraryFooter } from "@/components/more/LibraryFooter"
import { ToolTile } from "@/components/more/ToolTile"
import { useRootNavigation } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

export function MoreScreen() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isShortWindow = useIsShortWindow()
  return (
    <Screen isWide={isShortWindow}>
      <ScreenHeader isTab title={t("common.tabs.More")} tipsScreenId="more" />
      <ScreenScrollView>
        <View className="flex-row flex-wrap gap-2">
          <ToolTile
            icon={Tags}
            hue="teal"
            label={t("tags.title")}
            onPress={() => navigation.navigate("Tags")}
          />
          <ToolTile
            icon={Columns2}
            hue="blue"
            label={t("more.compare")}
            onPress={() => navigation.navigate("Compare", { memoKeys: [] })}
          />
          <ToolTile
            icon={FileDown}
            hue="pink"
            label={t("more.makePdf")}
            onPress={() => navigation.navigate("PdfBuilder", { memoKeys: [] })}
          />
        </View>
        <LandscapeColumns>
          <DataSection />
          <>
            <SectionHeader title={t("common.appName")} />
            <ListGroup hasIconRows>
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
          </>
        </LandscapeColumns>
      </ScreenScrollView>
    </Screen>
  )
}
