import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics"

import type { Haptics } from "@/lib/services/coreServices"

// A device without a haptic engine may reject, and no action depends on the feedback.
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined)
}

export const haptics: Haptics = {
  playSelection: () => ignoreRejection(selectionAsync()),
  playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
}
