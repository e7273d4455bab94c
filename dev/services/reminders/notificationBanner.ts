import type { NotificationResponse } from "@/lib/services/reminderServices"

import type { Delivery } from "./memoryScheduler"

const DISPLAY_DURATION_MS = 30_000

function createElement(tagName: string, className: string, text = ""): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text })
}

export function removeBanner(id: string): void {
  document.getElementById(id)?.remove()
}

/** Draws a notification above the app, as the phone would. */
export function showBanner(
  delivery: Delivery,
  doneLabel: string,
  onRespond: (action: NotificationResponse["action"]) => void,
): void {
  const banner = createElement(
    "div",
    "fixed inset-x-2 top-12 z-50 mx-auto flex max-w-[374px] items-center gap-3 rounded-card border border-border bg-card p-3.5 font-sans text-label text-foreground shadow-lg",
  )
  Object.assign(banner, { id: delivery.id, role: "alert", ariaLabel: "Notification" })

  const openButton = createElement("button", "min-w-0 flex-1 text-left")
  openButton.append(
    createElement("div", "truncate font-semibold", delivery.title),
    createElement("div", "line-clamp-2", delivery.body),
  )
  openButton.onclick = () => onRespond("open")
  banner.append(openButton)

  if (delivery.hasDoneAction) {
    const doneButton = createElement(
      "button",
      "min-h-11 rounded-control bg-muted px-4 font-semibold",
      doneLabel,
    )
    doneButton.onclick = () => onRespond("done")
    banner.append(doneButton)
  }

  removeBanner(delivery.id)
  document.body.append(banner)
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS)
}
