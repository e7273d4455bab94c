import { Image } from "react-native"

import iconAsset from "@/assets/icon.png"

export function AppIcon({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      source={iconAsset}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  )
}
