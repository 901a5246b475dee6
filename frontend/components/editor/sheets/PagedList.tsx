import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, spacing } from '@/components/ui';

const PAGE_SIZE = 40;

interface PagedListProps<Item> {
  title?: string;
  items: readonly Item[];
  /** The element must have a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A sheet scrolls as a whole and cannot virtualise, so a long list is mounted a page at a time. */
export function PagedList<Item>({ title, items, renderItem }: PagedListProps<Item>): ReactElement | null {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <View>
      {title && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
      )}
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          label="Show more"
          variant="neutral"
          size="compact"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs },
});
