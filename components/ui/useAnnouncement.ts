import { createContext, useContext, useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** True behind the lock screen, where an announcement could speak memo text. */
export const AnnouncementsMutedContext = createContext(false)

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const isMuted = useContext(AnnouncementsMutedContext)
  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message)
  }, [message, isMuted])
}
