import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { Checkmark, type CheckState } from "@/components/ui/Checkmark"
import { FieldError } from "@/components/ui/FieldError"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SearchField } from "@/components/ui/SearchField"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import type { SetTagLinksInput } from "@/lib/tags/memoTagRepository"
import {
  useEnsureTagPath,
  useSetTagLinks,
  useTagLinkCounts,
  useTagTree,
} from "@/lib/tags/tagQueries"
import { filterTagNodes, hasTagPath, parseTagPath } from "@/lib/tags/tagSearch"
import { TAG_PATH_SEPARATOR, type Tag } from "@/lib/tags/tagTree"

import { TagTreeGroup } from "./TagTreeGroup"
import type { TagRowControl } from "./TagTreeRow"

interface TagPickerProps {
  memoKeys: number[]
  /** `change.memoKeys` holds only the memos that changed. */
  onChange?: (change: SetTagLinksInput, tagName: string) => void
  onDone: () => void
}

function getCheckState(linkCount: number, memoCount: number): CheckState {
  if (linkCount === 0) return false
  return linkCount === memoCount ? true : "mixed"
}

/** The body of a sheet that edits the tags of one memo or many. Each tap is saved at once. */
export function TagPicker({ memoKeys, onChange, onDone }: TagPickerProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  const [resetCount, setResetCount] = useState(0)
  const treeQuery = useTagTree()
  const linkCounts = useTagLinkCounts(memoKeys).data
  const setTagLinks = useSetTagLinks()
  const ensureTagPath = useEnsureTagPath()
  const typedPath = parseTagPath(query)
  const roots = treeQuery.data?.roots ?? []
  const matchingRoots = filterTagNodes(roots, typedPath.join(" "))
  const isNewPath = !hasTagPath(roots, typedPath)
  // Without a match to pick, Done would silently drop the typed name.
  const isCreatePrimary = isNewPath && matchingRoots.length === 0
  const createLabel = t("tags.createNamed", { name: typedPath.join(TAG_PATH_SEPARATOR) })

  function linkTag(tag: Tag, isLinked: boolean): void {
    const change = { tagId: tag.id, memoKeys, isLinked }
    setTagLinks.mutate(change, {
      onSuccess: changedKeys => onChange?.({ ...change, memoKeys: changedKeys }, tag.name),
    })
  }

  function createTypedTag(): void {
    ensureTagPath.mutate(typedPath, {
      onSuccess: tag => {
        setQuery("")
        setResetCount(resetCount + 1)
        linkTag(tag, true)
      },
    })
  }

  function getRowControl(tag: Tag): TagRowControl {
    const state = getCheckState(linkCounts?.[tag.id] ?? 0, memoKeys.length)
    return {
      role: "checkbox",
      "aria-checked": state,
      trailing: <Checkmark state={state} />,
      onPress: () => linkTag(tag, state !== true),
    }
  }

  return (
    <SheetBody
      title={t("tags.title")}
      titleAction={<TipsButton screenId="tagPicker" />}
      searchField={
        <SearchField
          key={resetCount}
          label={t("tags.findOrCreate")}
          onChangeText={text => {
            setQuery(text)
            ensureTagPath.reset()
          }}
          onSubmit={() => isCreatePrimary && createTypedTag()}
        />
      }
      footer={
        isCreatePrimary ? (
          <Button icon={Plus} label={createLabel} onPress={createTypedTag} />
        ) : (
          <Button label={t("common.done")} onPress={onDone} />
        )
      }
    >
      <FieldError message={ensureTagPath.error && getErrorMessage(ensureTagPath.error, t)} />
      <QueryBoundary query={treeQuery}>
        {() => (
          <>
            {matchingRoots.length > 0 && (
              <TagTreeGroup key={query} roots={matchingRoots} getRowControl={getRowControl} />
            )}
            {isNewPath && !isCreatePrimary && (
              <ListGroup>
                <MenuRow icon={Plus} title={createLabel} onPress={createTypedTag} />
              </ListGroup>
            )}
            <Text variant="label" color="secondary" className="px-1">
              {t(roots.length === 0 ? "tags.firstTagHint" : "tags.nestingHint")}
            </Text>
          </>
        )}
      </QueryBoundary>
    </SheetBody>
  )
}
