import { useQuery, type UseQueryResult } from "@tanstack/react-query"

import { useDatabase } from "@/lib/database/databaseContext"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { getAttachmentLines } from "@/lib/recognition/attachmentText"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings } from "@/lib/settings/settingsQueries"

import { parseReceipt, type Receipt } from "./parseReceipt"
import { findMerchantCategory } from "./receiptRepository"

export interface ScannedReceipt extends Receipt {
  category: string
}

/** Reads the image once per mount. It prefills a form, so later commits must not refresh it. */
export function useScannedReceipt(attachmentId: string): UseQueryResult<ScannedReceipt> {
  const database = useDatabase()
  const services = useServices()
  const context = { defaultCurrency: useSettings().currency, today: useCurrentDate() }
  return useQuery({
    queryKey: ["scannedReceipt", attachmentId],
    gcTime: 0,
    queryFn: async () => {
      const receipt = parseReceipt(
        await getAttachmentLines(database, services, attachmentId),
        context,
      )
      const category = receipt.merchant && (await findMerchantCategory(database, receipt.merchant))
      return { ...receipt, category: category ?? "" }
    },
  })
}
