import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import type { Catalog } from "@/lib/i18n/locales/en"

export type TipsScreenId = keyof Catalog["tips"]

function TipsList({ screenId }: { screenId: TipsScreenId }) {
  const { t } = useTranslation()
  const tips: readonly { title: string; body: string }[] = t(`tips.${screenId}`, {
    returnObjects: true,
  })
  return (
    <ListGroup>
      {tips.map(tip => (
        <ListRow key={tip.title} isEmphasized title={tip.title} subtitle={tip.body} />
      ))}
    </ListGroup>
  )
}

export function TipsButton({ screenId }: { screenId: TipsScreenId }) {
  const { t } = useTranslation()
  const [sheet, openSheet] = useSheet()
  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label={t("common.tips")}
        color="secondary"
        onPress={openSheet}
      />
      <Sheet {...sheet}>
        <SheetBody
          title={t("common.tips")}
          footer={<Button label={t("common.gotIt")} onPress={sheet.onClose} />}
        >
          <TipsList screenId={screenId} />
        </SheetBody>
      </Sheet>
    </>
  )
}
