import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AmountForm } from "@/components/money/AmountForm"
import { MoneyEntryRow } from "@/components/money/MoneyEntryRow"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Sheet } from "@/components/ui/Sheet"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Memo } from "@/lib/memos/memoRepository"
import { sumByCurrency, toSignedMoney } from "@/lib/money/amounts"
import { createEmptyExpense, toMoneyEntryFields, type MoneyEntry } from "@/lib/money/moneyEntry"
import { useMoneyEntries } from "@/lib/money/moneyEntryQueries"
import { useSettings } from "@/lib/settings/settingsQueries"

/** The entry in the amount sheet, or null while the sheet is closed. */
export type EditedEntry = MoneyEntry | "new" | null

interface AmountsSectionProps {
  memo: Memo
  editedEntry: EditedEntry
  onEditEntry: (entry: EditedEntry) => void
}

export function AmountsSection({ memo, editedEntry, onEditEntry }: AmountsSectionProps) {
  const { t } = useTranslation()
  const { formatSignedMoney, formatRelativeDate } = useFormatter()
  const settings = useSettings()
  const entriesQuery = useMoneyEntries(memo.key)
  const entries = entriesQuery.data
  if (!entries) return <QueryErrorBanner query={entriesQuery} className="mx-4 mt-2" />

  const closeSheet = (): void => onEditEntry(null)
  const emptyExpense = createEmptyExpense(entries.at(-1)?.currency ?? settings.currency)
  const totals = sumByCurrency(entries.map(toSignedMoney), settings.currency)
  const storedEntry = editedEntry === "new" ? null : editedEntry
  const isFinanceMemo = memo.template === "finance"

  function describeEntry({ occurredOn, note }: MoneyEntry): string {
    return [occurredOn !== memo.eventDate && formatRelativeDate(occurredOn), note]
      .filter(Boolean)
      .join(" · ")
  }

  return (
    <>
      {(entries.length > 0 || isFinanceMemo) && (
        <View className="px-4">
          <SectionHeader
            title={t("money.amounts")}
            detail={totals.map(formatSignedMoney).join(" · ")}
          />
          <ListGroup hasIconRows>
            {entries.map(entry => (
              <MoneyEntryRow
                key={entry.id}
                entry={entry}
                subtitle={describeEntry(entry)}
                onPress={() => onEditEntry(entry)}
              />
            ))}
            {entries.length === 0 && (
              <MoneyEntryRow
                entry={emptyExpense}
                subtitle={t("money.draftHint")}
                onPress={() => onEditEntry("new")}
              />
            )}
            {entries.length > 0 && isFinanceMemo && (
              <ListRow
                title={t("money.addAnother")}
                leading={<IconTile isRound icon={Plus} hue="green" />}
                onPress={() => onEditEntry("new")}
              />
            )}
          </ListGroup>
        </View>
      )}
      <Sheet isOpen={editedEntry !== null} onClose={closeSheet}>
        <AmountForm
          memo={memo}
          entryId={storedEntry?.id}
          initialFields={storedEntry ? toMoneyEntryFields(storedEntry) : emptyExpense}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  )
}
