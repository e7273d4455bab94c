import { useTranslation } from "react-i18next"

import { NameForm } from "@/components/ui/NameForm"
import { MAX_CATEGORY_LENGTH } from "@/lib/database/schema"

import { useCategoryRename, type CategoryFormProps } from "./useCategoryRename"

export function RenameCategoryForm(props: CategoryFormProps) {
  const { t } = useTranslation()
  const { mutation, submitName } = useCategoryRename(props)
  return (
    <NameForm
      title={t("statistics.categories.rename")}
      label={t("money.categoryName")}
      submitLabel={t("common.save")}
      characterLimit={MAX_CATEGORY_LENGTH}
      initialName={props.category}
      mutation={mutation}
      onSubmit={submitName}
    />
  )
}
