import Pin from "lucide-react-native/icons/pin"
import PinOff from "lucide-react-native/icons/pin-off"
import { useTranslation } from "react-i18next"

import { BottomBarItem } from "@/components/ui/BottomBar"
import { useShowToast } from "@/components/ui/Toast"
import { usePinnedMemoCount, useRestorePinStates, useSetMemosPinned } from "@/lib/memos/memoQueries"
import type { PinState } from "@/lib/memos/pinRepository"
import { useServices } from "@/lib/services/servicesContext"

/** Pins the selection, or unpins it when all of it is pinned. */
export function BulkPinItem({ memoKeys }: { memoKeys: number[] }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const showToast = useShowToast()
  const setMemosPinned = useSetMemosPinned()
  const restorePinStates = useRestorePinStates()
  const pinnedCount = usePinnedMemoCount(memoKeys).data
  const areAllPinned = memoKeys.length > 0 && pinnedCount === memoKeys.length

  function offerUndo(previousStates: PinState[]): void {
    showToast({
      message: t(areAllPinned ? "selection.unpinned" : "selection.pinned", {
        count: previousStates.length,
      }),
      action: { label: t("common.undo"), onPress: () => restorePinStates.mutate(previousStates) },
    })
  }

  return (
    <BottomBarItem
      icon={areAllPinned ? PinOff : Pin}
      label={t(areAllPinned ? "memos.unpin" : "memos.pin")}
      disabled={memoKeys.length === 0}
      onPress={() => {
        haptics.playImpact()
        setMemosPinned.mutate({ memoKeys, isPinned: !areAllPinned }, { onSuccess: offerUndo })
      }}
    />
  )
}
