import Columns2 from "lucide-react-native/icons/columns-2"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileDown from "lucide-react-native/icons/file-down"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useConfirmMemoDeletion } from "@/components/memos/useConfirmMemoDeletion"
import { useRootNavigation } from "@/components/navigation/routes"
import { RevisionSheet } from "@/components/revisions/RevisionSheet"
import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { MemoDraft } from "@/lib/drafts/memoDraft"

import { useShareMemoText } from "./useShareMemoText"

export function EditorMenu({ draft }: { draft: MemoDraft }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmDeletion = useConfirmMemoDeletion()
  const shareMemoText = useShareMemoText(draft)
  const [menuSheet, openMenuSheet] = useSheet()
  const [revisionSheet, openRevisionSheet] = useSheet()
  const memoKeys = [draft.memoKey]

  function openMenu(): void {
    // A pending save may add the revision that the user is about to look for.
    void draft.flushChanges()
    openMenuSheet()
  }

  function runAction(action: () => void): void {
    menuSheet.onClose()
    action()
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("editor.menu")} onPress={openMenu} />
      <Sheet {...menuSheet}>
        <SheetBody title={t("editor.menu")}>
          <ListGroup>
            <MenuRow
              icon={Share}
              title={t("editor.shareText")}
              onPress={() => runAction(shareMemoText)}
            />
            <MenuRow
              icon={FileDown}
              title={t("more.makePdf")}
              onPress={() => runAction(() => navigation.navigate("PdfBuilder", { memoKeys }))}
            />
            <MenuRow
              icon={Columns2}
              title={t("compare.compareWith")}
              onPress={() => runAction(() => navigation.navigate("Compare", { memoKeys }))}
            />
            <MenuRow
              icon={RotateCcwClock}
              title={t("revisions.title")}
              onPress={() => runAction(openRevisionSheet)}
            />
          </ListGroup>
          <ListGroup>
            <MenuRow
              isDestructive
              icon={Trash}
              title={t("editor.deleteMemo")}
              onPress={() => runAction(() => confirmDeletion(memoKeys, () => navigation.goBack()))}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
      <RevisionSheet {...revisionSheet} memoKey={draft.memoKey} />
    </>
  )
}
