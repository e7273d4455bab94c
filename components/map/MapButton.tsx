import type { ComponentProps } from "react"

import { IconButton } from "@/components/ui/IconButton"

/** An icon button that floats over a map. */
export function MapButton(
  props: Pick<ComponentProps<typeof IconButton>, "icon" | "label" | "onPress">,
) {
  return <IconButton {...props} className="border border-border bg-card shadow-md" />
}
