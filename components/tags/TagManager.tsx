import Ellipsis from "lucide-react-native/icons/ellipsis"
import Plus from "lucide-react-native/icons/plus"
import TagIcon from "lucide-react-native/icons/tag"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Icon } from "@/components/ui/Icon"
import { ScreenScrollView } from "@/components/ui/Screen"
import { useMemoCountsPerTag } from "@/lib/tags/tagQueries"
import type { TagNode, TagTree } from "@/lib/tags/tagTree"

import { TagTreeGroup } from "./TagTreeGroup"

interface TagManagerProps {
  tree: TagTree
  onCreateTag: () => void
  onOpenMenu: (node: TagNode) => void
}

export function TagManager({ tree, onCreateTag, onOpenMenu }: TagManagerProps) {
  const { t } = useTranslation()
  const memoCounts = useMemoCountsPerTag().data

  if (tree.roots.length === 0) {
    return (
      <EmptyState
        illustration={{
          left: { icon: TagIcon, hue: "orange" },
          center: { icon: TagIcon, hue: "teal" },
          right: { icon: TagIcon, hue: "violet" },
        }}
        title={t("tags.emptyTitle")}
        message={t("tags.emptyMessage")}
      >
        <Button icon={Plus} label={t("tags.createTag")} onPress={onCreateTag} />
      </EmptyState>
    )
  }

  return (
    <ScreenScrollView>
      <View className="gap-2 pt-2">
        {tree.roots.map(root => (
          <TagTreeGroup
            key={root.id}
            roots={[root]}
            getRowControl={node => ({
              memoCount: memoCounts && (memoCounts[node.id] ?? 0),
              trailing: <Icon icon={Ellipsis} size={20} color="secondary" />,
              onPress: () => onOpenMenu(node),
            })}
          />
        ))}
      </View>
    </ScreenScrollView>
  )
}
