import { useState, type PropsWithChildren } from "react"
import { View, type ViewStyle } from "react-native"

import { AnnouncementsMutedContext } from "@/components/ui/useAnnouncement"
import { createSystemScreenTracker } from "@/lib/lock/systemScreenTracker"
import { ServicesContext, useServices } from "@/lib/services/servicesContext"

import { LockScreen } from "./LockScreen"
import { useAppLock } from "./useAppLock"

const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: "none" }

function LockableContent({
  isSystemScreenOpen,
  children,
}: PropsWithChildren<{ isSystemScreenOpen: () => boolean }>) {
  const lock = useAppLock(isSystemScreenOpen)
  const { isContentHidden } = lock
  return (
    <>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        className="flex-1"
        style={isContentHidden && HIDDEN_STYLE}
      >
        <AnnouncementsMutedContext value={isContentHidden}>{children}</AnnouncementsMutedContext>
      </View>
      {isContentHidden && <LockScreen lock={lock} />}
    </>
  )
}

/** Hides `children` while the app is locked. They stay mounted, so no draft or sheet is lost. */
export function LockGate({ children }: PropsWithChildren) {
  const services = useServices()
  const [tracker] = useState(() => createSystemScreenTracker(services))
  return (
    <ServicesContext value={tracker.trackedServices}>
      <LockableContent isSystemScreenOpen={tracker.isSystemScreenOpen}>{children}</LockableContent>
    </ServicesContext>
  )
}
