import CloudUpload from "lucide-react-native/icons/cloud-upload"
import MapIcon from "lucide-react-native/icons/map"
import Scale from "lucide-react-native/icons/scale"
import ScanText from "lucide-react-native/icons/scan-text"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppIcon } from "@/components/about/AppIcon"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { Footnote } from "@/components/ui/Footnote"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import { useServices } from "@/lib/services/servicesContext"

const DISCLOSURES = [
  { id: "mapTiles", icon: MapIcon, hue: "green" },
  { id: "recognitionMetrics", icon: ScanText, hue: "orange" },
  { id: "systemBackup", icon: CloudUpload, hue: "blue" },
  { id: "sharing", icon: Share, hue: "violet" },
] as const

export function AboutScreen({ navigation }: RootScreenProps<"About">) {
  const { t } = useTranslation()
  const { appVersion } = useServices()
  return (
    <Screen>
      <ScreenHeader title={t("about.title")} tipsScreenId="about" />
      <ScreenScrollView>
        <View className="items-center pt-3 pb-2">
          <AppIcon size={72} />
          <Text variant="title" className="pt-3">
            {t("common.appName")}
          </Text>
          <Text selectable variant="label" color="secondary">
            {t("about.version", { version: appVersion })}
          </Text>
        </View>
        <SectionHeader title={t("about.privacyTitle")} />
        <ListGroup hasIconRows>
          {DISCLOSURES.map(({ id, ...appearance }) => (
            <ListRow
              key={id}
              isEmphasized
              title={t(`about.disclosures.${id}.title`)}
              subtitle={t(`about.disclosures.${id}.body`)}
              leading={<IconTile {...appearance} />}
            />
          ))}
        </ListGroup>
        <Footnote>{t("about.privacySummary")}</Footnote>
        <ListGroup className="mt-4">
          <ListRow
            hasChevron
            title={t("about.licenses")}
            leading={<IconTile icon={Scale} hue="teal" />}
            onPress={() => navigation.navigate("Licenses")}
          />
        </ListGroup>
        <Footnote>{t("about.mapCredit")}</Footnote>
      </ScreenScrollView>
    </Screen>
  )
}
