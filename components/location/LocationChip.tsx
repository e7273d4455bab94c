import MapPin from "lucide-react-native/icons/map-pin"
import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { NameForm } from "@/components/ui/NameForm"
import { Sheet } from "@/components/ui/Sheet"
import { useSetMemoLocation } from "@/lib/location/locationQueries"
import { getMemoLocation, MAX_PLACE_LABEL_LENGTH } from "@/lib/location/locationRepository"
import type { Memo } from "@/lib/memos/memoRepository"

import { LocationMenu } from "./LocationMenu"
import { useFormatCoordinates } from "./useFormatCoordinates"

export function LocationChip({ memo }: { memo: Memo }) {
  const { t } = useTranslation()
  const formatCoordinates = useFormatCoordinates()
  const setLocation = useSetMemoLocation()
  const [activeSheet, setActiveSheet] = useState<"menu" | "name" | null>(null)
  const location = getMemoLocation(memo)
  const label =
    location.placeLabel ?? (location.coordinates && formatCoordinates(location.coordinates, 2))
  const closeSheet = (): void => setActiveSheet(null)

  return (
    <>
      <Chip
        isPlaceholder={!label}
        icon={label ? MapPin : Plus}
        label={label ?? t("location.title")}
        aria-label={label ? t("location.chipLabel", { place: label }) : t("location.add")}
        onPress={() => setActiveSheet("menu")}
      />
      <Sheet isOpen={activeSheet === "menu"} onClose={closeSheet}>
        <LocationMenu
          memoKey={memo.key}
          location={location}
          onRename={() => setActiveSheet("name")}
          onDone={closeSheet}
        />
      </Sheet>
      <Sheet isOpen={activeSheet === "name"} onClose={closeSheet}>
        <NameForm
          title={t(location.placeLabel ? "location.rename" : "location.addName")}
          label={t("location.name")}
          submitLabel={t("common.save")}
          characterLimit={MAX_PLACE_LABEL_LENGTH}
          initialName={location.placeLabel ?? ""}
          onSubmit={placeLabel =>
            setLocation.mutate({ memoKey: memo.key, placeLabel }, { onSuccess: closeSheet })
          }
        />
      </Sheet>
    </>
  )
}
