import CircleSlash from "lucide-react-native/icons/circle-slash"
import CopyCheck from "lucide-react-native/icons/copy-check"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"
import { ValidationError } from "@/lib/errors/validationError"
import type { SkippedItem } from "@/lib/importing/importItem"

import { ItemRow } from "./ItemRow"

export function SkippedItemRow({ item }: { item: SkippedItem }) {
  const { t } = useTranslation()
  const { code, rowNumber, values } = item
  const name = item.name || t("importing.unnamedItem")
  const isDuplicate = code === "importDuplicate"
  return (
    <ItemRow
      icon={isDuplicate ? CopyCheck : CircleSlash}
      hue={isDuplicate ? "blue" : "orange"}
      title={rowNumber ? t("importing.skippedRow", { number: rowNumber, name }) : name}
      subtitle={getErrorMessage(new ValidationError(code, "the item is skipped", values), t)}
    />
  )
}
