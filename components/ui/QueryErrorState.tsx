import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"

import { ErrorState } from "./ErrorState"

/** Replaces a view whose read failed. */
export function QueryErrorState({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const { t } = useTranslation()
  return (
    <ErrorState
      title={t("common.loadFailed")}
      message={getErrorMessage(query.error, t)}
      onRetry={() => query.refetch()}
    />
  )
}
