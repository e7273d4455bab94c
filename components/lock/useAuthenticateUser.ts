import { useTranslation } from "react-i18next"

import { logError } from "@/lib/errors/logError"
import type { Catalog } from "@/lib/i18n/locales/en"
import type { AuthenticationResult } from "@/lib/services/lockServices"
import { useServices } from "@/lib/services/servicesContext"

type Purpose = keyof Catalog["lock"]["prompts"]

/** Returns a function that shows the system's prompt. It never rejects. */
export function useAuthenticateUser(): (purpose: Purpose) => Promise<AuthenticationResult> {
  const { t } = useTranslation()
  const { authenticator } = useServices()
  return async purpose => {
    const labels = { promptMessage: t(`lock.prompts.${purpose}`), cancelLabel: t("common.cancel") }
    try {
      return await authenticator.authenticateUser(labels)
    } catch (error) {
      logError(error)
      return "failed"
    }
  }
}
