import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"

import { Banner } from "./Banner"

interface QueryErrorBannerProps {
  query: { error: unknown; refetch: () => unknown }
  className?: string
}

/** Reports a failed read without replacing the view. Renders nothing while `query` has no error. */
export function QueryErrorBanner({ query, className }: QueryErrorBannerProps) {
  const { t } = useTranslation()
  if (!query.error) return null
  return (
    <Banner
      isError
      icon={TriangleAlert}
      message={t("common.loadFailed")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
      className={className}
    />
  )
}
