import { useTranslation } from "react-i18next"
import { AccessibilityInfo, type AccessibilityActionInfo } from "react-native"
import Sortable, { type SortableFlexProps } from "react-native-sortables"

import { useRootNavigation } from "@/components/navigation/routes"
import { useReorderAttachments } from "@/lib/attachments/attachmentQueries"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useServices } from "@/lib/services/servicesContext"

import { getAttachmentName } from "./attachmentAppearance"
import { AttachmentTile } from "./AttachmentTile"

const DRAG_ACTIVATION_DELAY_MS = 300

interface SortableTilesProps extends Pick<SortableFlexProps, "scrollableRef" | "gap"> {
  memoKey: number
  attachments: Attachment[]
}

/** Tiles that open the viewer, and reorder by drag or by a screen reader's actions. */
export function SortableTiles({ memoKey, attachments, ...props }: SortableTilesProps) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const navigation = useRootNavigation()
  const reorderAttachments = useReorderAttachments()
  const total = attachments.length

  function moveAttachment(fromIndex: number, toIndex: number): void {
    const attachment = attachments[fromIndex]
    if (!attachment || fromIndex === toIndex) return
    const reorderedAttachments = attachments
      .toSpliced(fromIndex, 1)
      .toSpliced(toIndex, 0, attachment)
    reorderAttachments.mutate({ memoKey, attachmentIds: reorderedAttachments.map(({ id }) => id) })
    AccessibilityInfo.announceForAccessibility(getAttachmentName(attachment, toIndex, total, t))
  }

  function listMoveActions(index: number): AccessibilityActionInfo[] {
    return [
      ...(index > 0 ? [{ name: "moveEarlier", label: t("attachments.moveEarlier") }] : []),
      ...(index < total - 1 ? [{ name: "moveLater", label: t("attachments.moveLater") }] : []),
    ]
  }

  return (
    <Sortable.Flex
      {...props}
      flexDirection="row"
      flexWrap="nowrap"
      autoScrollDirection="horizontal"
      overDrag="horizontal"
      activeItemScale={1.06}
      inactiveItemOpacity={1}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      onDragEnd={({ fromIndex, toIndex }) => moveAttachment(fromIndex, toIndex)}
    >
      {attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.id}
          attachment={attachment}
          name={getAttachmentName(attachment, index, total, t)}
          accessibilityActions={listMoveActions(index)}
          onAccessibilityAction={({ nativeEvent }) =>
            moveAttachment(index, index + (nativeEvent.actionName === "moveEarlier" ? -1 : 1))
          }
          // Handling the long press also keeps the end of a drag from counting as a tap.
          delayLongPress={DRAG_ACTIVATION_DELAY_MS}
          onLongPress={haptics.playSelection}
          onPress={() => navigation.navigate("Viewer", { memoKey, attachmentId: attachment.id })}
        />
      ))}
    </Sortable.Flex>
  )
}
