import ChevronRight from "lucide-react-native/icons/chevron-right"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/EmptyState"
import { Icon } from "@/components/ui/Icon"
import { ListGroup } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { countWords, createExcerpt } from "@/lib/memos/content"
import { MAX_REVISION_COUNT, type Revision } from "@/lib/revisions/revisionRepository"

import { useRevisionLabel } from "./useRevisionLabel"

function RevisionRow({ revision, onPress }: { revision: Revision; onPress: () => void }) {
  const { t } = useTranslation()
  const label = useRevisionLabel(revision)
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold">{label}</Text>
          <Text variant="caption" color="secondary">
            {t("editor.wordCount", { count: countWords(revision.content) })}
          </Text>
        </View>
        <Text variant="label" color="secondary" numberOfLines={2}>
          {createExcerpt(revision.content).replace(/\s+/g, " ")}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="secondary" />
    </Touchable>
  )
}

interface RevisionListProps {
  revisions: Revision[]
  onSelect: (revision: Revision) => void
}

export function RevisionList({ revisions, onSelect }: RevisionListProps) {
  const { t } = useTranslation()
  if (revisions.length === 0) {
    return (
      <EmptyState
        illustration={{ center: { icon: RotateCcwClock, hue: "blue" } }}
        title={t("revisions.emptyTitle")}
        message={t("revisions.emptyMessage")}
      />
    )
  }
  return (
    <>
      <ListGroup>
        {revisions.map(revision => (
          <RevisionRow key={revision.id} revision={revision} onPress={() => onSelect(revision)} />
        ))}
      </ListGroup>
      <Text variant="label" color="secondary" className="px-1">
        {t("revisions.limitHint", { limit: MAX_REVISION_COUNT })}
      </Text>
    </>
  )
}
