import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import licenses from "@/assets/licenses.json"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"

export function LicenseList() {
  const insets = useSafeAreaInsets()
  const [selectedLicense, setSelectedLicense] = useState<(typeof licenses)[number] | null>(null)

  return (
    <>
      <FlashList
        data={licenses}
        keyExtractor={item => item.name}
        contentContainerStyle={{ paddingTop: 8, paddingBottom: insets.bottom + 16 }}
        renderItem={({ item, index }) => (
          <GroupedListItem
            dividerInset={14}
            isFirstInGroup={index === 0}
            isLastInGroup={index === licenses.length - 1}
          >
            <ListRow
              hasChevron
              title={item.name}
              subtitle={item.license}
              onPress={() => setSelectedLicense(item)}
            />
          </GroupedListItem>
        )}
      />
      <Sheet isOpen={selectedLicense !== null} onClose={() => setSelectedLicense(null)}>
        {selectedLicense && (
          <SheetBody title={selectedLicense.name}>
            <Text selectable variant="label" color="secondary">
              {selectedLicense.notice}
            </Text>
          </SheetBody>
        )}
      </Sheet>
    </>
  )
}
