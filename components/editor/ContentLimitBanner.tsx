import Scissors from "lucide-react-native/icons/scissors"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { mergeClassNames } from "@/components/ui/classNames"
import { MAX_CONTENT_LENGTH } from "@/lib/memos/content"

export function ContentLimitBanner({ className }: { className?: string }) {
  const { t } = useTranslation()
  return (
    <Banner
      icon={Scissors}
      message={t("editor.contentOverLimit", { limit: MAX_CONTENT_LENGTH })}
      className={mergeClassNames("mt-2", className)}
    />
  )
}
