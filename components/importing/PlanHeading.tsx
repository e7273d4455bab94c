import FileX from "lucide-react-native/icons/file-x"
import { useTranslation } from "react-i18next"

import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ImportPlan } from "@/lib/importing/importPlan"

import { FORMAT_APPEARANCES } from "./formatAppearance"
import { StepHeading } from "./StepHeading"

const UNKNOWN_FORMAT_APPEARANCE: IconAppearance = { icon: FileX, hue: "orange" }

export function PlanHeading({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const formats = [...plan.formats]
  const dates = [...plan.dates].sort()
  const [start, end] = [dates[0], dates.at(-1)].map(date => date && formatDate(date, "medium"))
  const lines = [
    formats.map(format => t(`importing.formats.${format}.name`)).join(t("common.listSeparator")),
    start === end ? start : t("importing.summary.dateRange", { start, end }),
  ]
  const emptyStatus = plan.duplicates.length > 0 ? "nothingNew" : "nothingFound"
  return (
    <StepHeading
      title={t(`importing.summary.${plan.memoCount > 0 ? "ready" : emptyStatus}`)}
      message={lines.filter(Boolean).join("\n")}
    >
      <IconTile
        size={60}
        {...(formats[0] ? FORMAT_APPEARANCES[formats[0]] : UNKNOWN_FORMAT_APPEARANCE)}
      />
    </StepHeading>
  )
}
