import { Text } from "./Text"

/** Supporting text below a group, aligned with the content of its rows. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="secondary" className="px-3.5 pt-2">
      {children}
    </Text>
  )
}
