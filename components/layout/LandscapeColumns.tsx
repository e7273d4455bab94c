import type { ReactNode } from "react"
import { View } from "react-native"

import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

import { usePaneLayout } from "./usePaneLayout"

/** Stacks two blocks of scrolling content, or puts them side by side on a phone in landscape. */
export function LandscapeColumns({ children }: { children: [ReactNode, ReactNode] }) {
  const { isSplit } = usePaneLayout()
  const isRow = useIsShortWindow() && isSplit
  const columnClassName = isRow ? "flex-1" : undefined
  return (
    <View className={isRow ? "flex-row gap-4" : undefined}>
      <View className={columnClassName}>{children[0]}</View>
      <View className={columnClassName}>{children[1]}</View>
    </View>
  )
}
