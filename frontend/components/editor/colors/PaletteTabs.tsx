import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, spacing, useTheme } from '@/components/ui';

export const CUSTOM_TAB = 'Custom';

/** How much of the previous tab stays in view, to show that the row scrolls. */
const SCROLL_MARGIN = 96;

interface PaletteTabsProps {
  tabs: string[];
  selectedTab: string;
  onChange: (tab: string) => void;
}

/** The palettes scroll, following the selected one, while the custom tab stays in view. */
export function PaletteTabs({ tabs, selectedTab, onChange }: PaletteTabsProps): ReactElement {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef<Record<string, number>>({});

  function scrollToTab(tab: string, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(tabOffsetsRef.current[tab] - SCROLL_MARGIN, 0), animated });
  }

  return (
    <View role="radiogroup" aria-label="Palette" style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => (
          <View
            key={tab}
            onLayout={({ nativeEvent }) => {
              tabOffsetsRef.current[tab] = nativeEvent.layout.x;
              if (tab === selectedTab) scrollToTab(tab, false);
            }}
          >
            <Chip
              label={tab}
              isSelected={tab === selectedTab}
              onPress={() => {
                onChange(tab);
                scrollToTab(tab, true);
              }}
            />
          </View>
        ))}
      </ScrollView>
      <View style={[styles.separator, { backgroundColor: colors.separator }]} />
      <Chip label={CUSTOM_TAB} isSelected={selectedTab === CUSTOM_TAB} onPress={() => onChange(CUSTOM_TAB)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.lg },
  tabs: { gap: 6, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  separator: { width: 1, height: 36, marginRight: spacing.sm },
});
