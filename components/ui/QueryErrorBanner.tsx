import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"

import { Banner } from "./Banner"

/** Reports a failed read without replacing the view. Renders nothing while `query` has no error. */
export function QueryErrorBanner({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const { t } = useTranslation()
  if (!query.error) return null
  return (
    <Banner
      isError
      icon={TriangleAlert}
      message={t("common.loadFailed")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  )
}
