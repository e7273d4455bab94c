import { StyleSheet, View, type ViewProps } from "react-native"

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } })

/** Lays out controls over a map, and lets touches between them reach it. */
export function MapOverlay(props: Pick<ViewProps, "className" | "children">) {
  return <View {...props} style={styles.overlay} />
}
