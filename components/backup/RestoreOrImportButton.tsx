import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"

import { DATA_APPEARANCES } from "./dataAppearance"

export function RestoreOrImportButton() {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const [sheet, openSheet] = useSheet()

  function openScreen(name: "Backup" | "Import"): void {
    sheet.onClose()
    navigation.navigate(name)
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        label={t("backup.restoreOrImport.title")}
        onPress={openSheet}
      />
      <Sheet {...sheet}>
        <SheetBody title={t("backup.restoreOrImport.title")}>
          <ListGroup hasIconRows>
            <ListRow
              hasChevron
              isEmphasized
              title={t("backup.restore.choose")}
              subtitle={t("backup.restoreOrImport.restoreHint")}
              leading={<IconTile {...DATA_APPEARANCES.restore} />}
              onPress={() => openScreen("Backup")}
            />
            <ListRow
              hasChevron
              isEmphasized
              title={t("backup.restoreOrImport.import")}
              subtitle={t("backup.restoreOrImport.importHint")}
              leading={<IconTile {...DATA_APPEARANCES.import} />}
              onPress={() => openScreen("Import")}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
    </>
  )
}
