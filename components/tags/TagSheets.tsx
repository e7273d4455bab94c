import { Sheet } from "@/components/ui/Sheet"

import { MoveTagForm } from "./MoveTagForm"
import { TagMenu, type TagAction } from "./TagMenu"
import { CreateTagForm, RenameTagForm } from "./TagNameForms"

interface TagSheetsProps {
  action: TagAction | null
  onChangeAction: (action: TagAction | null) => void
}

/** Shows the sheet of the Tag Manager's current action. */
export function TagSheets({ action, onChangeAction }: TagSheetsProps) {
  const closeSheet = (): void => onChangeAction(null)
  return (
    <>
      <Sheet isOpen={action?.type === "menu"} onClose={closeSheet}>
        {action?.type === "menu" && <TagMenu node={action.node} onChangeAction={onChangeAction} />}
      </Sheet>
      <Sheet isOpen={action !== null && action.type !== "menu"} onClose={closeSheet}>
        {action?.type === "create" && <CreateTagForm parent={action.parent} onDone={closeSheet} />}
        {action?.type === "rename" && <RenameTagForm node={action.node} onDone={closeSheet} />}
        {action?.type === "move" && <MoveTagForm node={action.node} onDone={closeSheet} />}
      </Sheet>
    </>
  )
}
