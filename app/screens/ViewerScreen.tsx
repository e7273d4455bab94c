import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import { Keyboard } from "react-native"
import { ScopedTheme } from "uniwind"

import { AttachmentViewer } from "@/components/attachments/viewer/AttachmentViewer"
import type { RootScreenProps } from "@/components/navigation/routes"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useAttachments } from "@/lib/attachments/attachmentQueries"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

export function ViewerScreen({ route, navigation }: RootScreenProps<"Viewer">) {
  const { memoKey, attachmentId } = route.params
  const isFocused = useIsScreenFocused()
  const query = useAttachments(memoKey)
  const attachments = query.data?.filter(({ status }) => status === "ready")
  const isEmpty = attachments?.length === 0

  useEffect(() => Keyboard.dismiss(), [])
  useEffect(() => {
    if (isEmpty) navigation.goBack()
  }, [isEmpty, navigation])

  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      {attachments?.length ? (
        <AttachmentViewer
          attachments={attachments}
          initialAttachmentId={attachmentId}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <Screen>
          <ScreenHeader tipsScreenId="viewer" onClose={() => navigation.goBack()} />
          <QueryBoundary query={query}>{() => null}</QueryBoundary>
        </Screen>
      )}
    </ScopedTheme>
  )
}
