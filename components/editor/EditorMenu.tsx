import Ellipsis from "lucide-react-native/icons/ellipsis"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useConfirmMemoDeletion } from "@/components/memos/useConfirmMemoDeletion"
import { useRootNavigation } from "@/components/navigation/routes"
import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { MemoDraft } from "@/lib/drafts/memoDraft"

export function EditorMenu({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmDeletion = useConfirmMemoDeletion()
  const [sheet, openSheet] = useSheet()

  function deleteMemo(): void {
    sheet.onClose()
    confirmDeletion([draft.memoKey], () => navigation.goBack())
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("editor.menu")} onPress={openSheet} />
      <Sheet {...sheet}>
        <SheetBody title={t("editor.menu")}>
          <ListGroup>
            <MenuRow
              isDestructive
              icon={Trash}
              title={t("editor.deleteMemo")}
              onPress={deleteMemo}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
    </>
  )
}
