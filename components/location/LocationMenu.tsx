import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapIcon from "lucide-react-native/icons/map"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Pencil from "lucide-react-native/icons/pencil"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { TipsButton } from "@/components/tips/TipsButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useShowToast } from "@/components/ui/Toast"
import { usePositionRequest, useSetMemoLocation } from "@/lib/location/locationQueries"
import type { MemoLocation } from "@/lib/location/locationRepository"

import { PositionStatus } from "./PositionStatus"
import { useFormatCoordinates } from "./useFormatCoordinates"

interface LocationMenuProps {
  memoKey: number
  location: MemoLocation
  onRename: () => void
  onDone: () => void
}

export function LocationMenu({ memoKey, location, onRename, onDone }: LocationMenuProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const formatCoordinates = useFormatCoordinates()
  const showToast = useShowToast()
  const positionRequest = usePositionRequest()
  const setLocation = useSetMemoLocation()
  const { coordinates, placeLabel } = location

  function saveLocation(changes: Partial<MemoLocation>, undoMessage: string | null): void {
    const action = {
      label: t("common.undo"),
      onPress: () => setLocation.mutate({ memoKey, ...location }),
    }
    function handleSaved(): void {
      onDone()
      if (undoMessage) showToast({ message: undoMessage, action })
    }
    setLocation.mutate({ memoKey, ...changes }, { onSuccess: handleSaved })
  }

  function saveCurrentPosition(): void {
    const undoMessage = coordinates && t("location.changed")
    positionRequest.mutate(undefined, {
      onSuccess: position => saveLocation({ coordinates: position }, undoMessage),
    })
  }

  function openPicker(): void {
    onDone()
    navigation.navigate("LocationPicker", { memoKey })
  }

  function removeLocation(): void {
    saveLocation({ coordinates: null, placeLabel: null }, t("location.removed"))
  }

  /** A position that arrives late must not override what the user chose meanwhile. */
  function cancelRequestAndRun(action: () => void): void {
    positionRequest.reset()
    action()
  }

  return (
    <SheetBody
      title={placeLabel ?? t("location.title")}
      titleAction={<TipsButton screenId="location" />}
    >
      {coordinates && (
        <Text selectable isTabular variant="label" color="secondary" className="px-1">
          {formatCoordinates(coordinates, 4)}
        </Text>
      )}
      <PositionStatus request={positionRequest} />
      <ListGroup>
        <MenuRow
          icon={LocateFixed}
          title={t("location.useCurrentPosition")}
          onPress={saveCurrentPosition}
        />
        <MenuRow
          icon={MapIcon}
          title={t("location.pickOnMap")}
          onPress={() => cancelRequestAndRun(openPicker)}
        />
        <MenuRow
          icon={Pencil}
          title={t(placeLabel ? "location.rename" : "location.addName")}
          onPress={() => cancelRequestAndRun(onRename)}
        />
        {(coordinates !== null || placeLabel !== null) && (
          <MenuRow
            isDestructive
            icon={MapPinOff}
            title={t("location.remove")}
            onPress={() => cancelRequestAndRun(removeLocation)}
          />
        )}
      </ListGroup>
    </SheetBody>
  )
}
