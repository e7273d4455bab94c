import { useState, type Dispatch } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"
import Sortable, { type SortableGridProps } from "react-native-sortables"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useShowToast } from "@/components/ui/Toast"
import type { ArrangementAction } from "@/lib/pdf/arrangement"
import type { PdfBlock } from "@/lib/pdf/pdfBlocks"
import { useServices } from "@/lib/services/servicesContext"

import { BlockRow } from "./BlockRow"

/** The sortable list is not virtualized, so it mounts this many rows at a time. */
const ROW_BATCH_SIZE = 40
const DRAG_ACTIVATION_DELAY_MS = 80

interface BlockListProps extends Pick<SortableGridProps<PdfBlock>, "scrollableRef"> {
  blocks: PdfBlock[]
  dispatch: Dispatch<ArrangementAction>
}

export function BlockList({ blocks, dispatch, scrollableRef }: BlockListProps) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const showToast = useShowToast()
  const [rowLimit, setRowLimit] = useState(ROW_BATCH_SIZE)

  function moveBlock(block: PdfBlock, toIndex: number): void {
    dispatch({ type: "moveBlock", blockId: block.id, toIndex })
    setRowLimit(Math.max(rowLimit, toIndex + 1))
    AccessibilityInfo.announceForAccessibility(
      t("pdf.moved", { position: toIndex + 1, total: blocks.length }),
    )
  }

  function removeBlock(block: PdfBlock, index: number): void {
    dispatch({ type: "removeBlock", blockId: block.id })
    showToast({
      message: t("pdf.removed"),
      action: {
        label: t("common.undo"),
        onPress: () => dispatch({ type: "restoreBlock", block, index }),
      },
    })
  }

  return (
    <>
      <SectionHeader title={t("pdf.order")} detail={t("pdf.orderHint")} />
      <Card>
        <Sortable.Grid
          customHandle
          data={blocks.slice(0, rowLimit)}
          scrollableRef={scrollableRef}
          overDrag="none"
          activeItemScale={1}
          enableActiveItemSnap={false}
          dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
          onDragStart={() => haptics.playSelection()}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) dispatch({ type: "moveBlock", blockId: key, toIndex })
          }}
          renderItem={({ item, index }) => (
            <BlockRow
              block={item}
              index={index}
              blockCount={blocks.length}
              onMove={toIndex => moveBlock(item, toIndex)}
              onRemove={() => removeBlock(item, index)}
            />
          )}
        />
      </Card>
      {blocks.length > rowLimit && (
        <Button
          variant="secondary"
          label={t("pdf.showMore", { count: blocks.length - rowLimit })}
          onPress={() => setRowLimit(rowLimit + ROW_BATCH_SIZE)}
          className="mt-3"
        />
      )}
    </>
  )
}
