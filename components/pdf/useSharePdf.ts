import { useMutation } from "@tanstack/react-query"

import { useServices } from "@/lib/services/servicesContext"

export function useSharePdf(): (uri: string) => void {
  const { shareSheet } = useServices()
  const { mutate } = useMutation({
    mutationFn: (uri: string) => shareSheet.shareFile({ uri, mime: "application/pdf" }),
  })
  return mutate
}
