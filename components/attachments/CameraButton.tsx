import Camera from "lucide-react-native/icons/camera"
import Video from "lucide-react-native/icons/video"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { MenuRow } from "@/components/ui/MenuRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { PickOrigin } from "@/lib/attachments/pickAttachments"

import { usePickAttachments } from "./usePickAttachments"

interface CameraButtonProps {
  memoKey: number
  startsOnMount: boolean
}

/** Offers photo and video separately, because Android's camera opens in one mode only. */
export function CameraButton({ memoKey, startsOnMount }: CameraButtonProps) {
  const { t } = useTranslation()
  const pickAttachments = usePickAttachments()
  const [sheet, openSheet] = useSheet()

  const takePhoto = useEffectEvent(() => pickAttachments({ memoKey, origin: "photoCamera" }))
  useEffect(() => {
    if (startsOnMount) void takePhoto()
  }, [startsOnMount])

  function openCamera(origin: PickOrigin): void {
    sheet.onClose()
    void pickAttachments({ memoKey, origin })
  }

  return (
    <>
      <IconButton icon={Camera} label={t("attachments.addFromCamera")} onPress={openSheet} />
      <Sheet {...sheet}>
        <SheetBody title={t("attachments.addFromCamera")}>
          <ListGroup>
            <MenuRow
              icon={Camera}
              title={t("attachments.takePhoto")}
              onPress={() => openCamera("photoCamera")}
            />
            <MenuRow
              icon={Video}
              title={t("attachments.recordVideo")}
              onPress={() => openCamera("videoCamera")}
            />
          </ListGroup>
        </SheetBody>
      </Sheet>
    </>
  )
}
