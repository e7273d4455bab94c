import { useTranslation } from "react-i18next"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { FieldError } from "@/components/ui/FieldError"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useCategoryNames } from "@/lib/categories/categoryQueries"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { normalizeName } from "@/lib/text/names"

import { useCategoryRename, type CategoryFormProps } from "./useCategoryRename"

export function MergeCategoryForm(props: CategoryFormProps) {
  const { t } = useTranslation()
  const { mutation, submitName } = useCategoryRename(props)
  const namesQuery = useCategoryNames()
  const targetNames = (namesQuery.data ?? []).filter(
    name => normalizeName(name) !== normalizeName(props.category),
  )

  return (
    <SheetBody
      title={t("statistics.categories.mergePickerTitle", { name: props.category })}
      header={<FieldError message={mutation.error && getErrorMessage(mutation.error, t)} />}
    >
      <QueryBoundary query={namesQuery}>
        {() =>
          targetNames.length === 0 ? (
            <Text color="secondary" className="py-8 text-center">
              {t("statistics.categories.noOthers")}
            </Text>
          ) : (
            <ListGroup hasIconRows>
              {targetNames.map(name => (
                <ListRow
                  key={name}
                  title={name}
                  leading={<IconTile isRound {...getCategoryAppearance(name)} />}
                  disabled={mutation.isPending}
                  onPress={() => submitName(name)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
    </SheetBody>
  )
}
