import { useWindowDimensions } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { CardFanIllustration } from "@/components/ui/CardFanIllustration"
import { IconTile, type IconAppearance } from "@/components/ui/IconTile"

import { FORMAT_APPEARANCES } from "./formatAppearance"

/** At 100% text size. In a shorter window, the cards would push the step's list out of view. */
const MIN_WINDOW_HEIGHT_FOR_CARDS = 700

export function StepIllustration({ appearance }: { appearance: IconAppearance }) {
  const scaledHeight = useSafeAreaFrame().height / useWindowDimensions().fontScale
  if (scaledHeight < MIN_WINDOW_HEIGHT_FOR_CARDS) return <IconTile size={60} {...appearance} />
  return (
    <CardFanIllustration
      left={FORMAT_APPEARANCES.dayOne}
      center={appearance}
      right={FORMAT_APPEARANCES.csv}
    />
  )
}
