import Ellipsis from "lucide-react-native/icons/ellipsis"
import Merge from "lucide-react-native/icons/merge"
import Pencil from "lucide-react-native/icons/pencil"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { Sheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"

import { MergeCategoryForm } from "./MergeCategoryForm"
import { RenameCategoryForm } from "./RenameCategoryForm"
import type { CategoryFormProps } from "./useCategoryRename"

export function CategoryMenu({ category, onRenamed }: CategoryFormProps) {
  const { t } = useTranslation()
  const [activeSheet, setActiveSheet] = useState<"menu" | "rename" | "merge" | null>(null)
  const closeSheet = (): void => setActiveSheet(null)

  function handleRenamed(storedName: string): void {
    closeSheet()
    onRenamed(storedName)
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("statistics.categories.options")}
        onPress={() => setActiveSheet("menu")}
      />
      <Sheet isOpen={activeSheet === "menu"} onClose={closeSheet}>
        <SheetBody title={category}>
          <ListGroup>
            <MenuRow
              icon={Pencil}
              title={t("statistics.categories.rename")}
              onPress={() => setActiveSheet("rename")}
            />
            <MenuRow
              icon={Merge}
              title={t("statistics.categories.mergeInto")}
              onPress={() => setActiveSheet("merge")}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
      <Sheet isOpen={activeSheet === "rename"} onClose={closeSheet}>
        <RenameCategoryForm category={category} onRenamed={handleRenamed} />
      </Sheet>
      <Sheet isOpen={activeSheet === "merge"} onClose={closeSheet}>
        <MergeCategoryForm category={category} onRenamed={handleRenamed} />
      </Sheet>
    </>
  )
}
