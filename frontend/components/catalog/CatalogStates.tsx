import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, CardSkeleton, GRID_GAP, spacing, StateView, useGridLayout } from '@/components/ui';

import { PRODUCT_IMAGE_ASPECT_RATIO } from './ProductImage';

interface GridSkeletonProps {
  rowCount: number;
  label?: string;
}

export function GridSkeleton({ rowCount, label = 'Loading the catalogue' }: GridSkeletonProps): ReactElement {
  const { columnCount, cardWidth } = useGridLayout();
  return (
    <View accessible aria-label={label} style={styles.grid}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <CardSkeleton key={index} width={cardWidth} pictureAspectRatio={PRODUCT_IMAGE_ASPECT_RATIO} />
      ))}
    </View>
  );
}

function GridState(props: ComponentProps<typeof StateView>): ReactElement {
  return (
    <View style={styles.state}>
      <StateView {...props} />
    </View>
  );
}

export function CatalogError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <GridState
      icon="alert-circle-outline"
      tone="warning"
      title="We couldn’t load the catalogue"
      message="Please try again in a moment."
    >
      <Button label="Try again" onPress={onRetry} />
    </GridState>
  );
}

interface NoProductsProps {
  isOffline: boolean;
  isQueryEmpty: boolean;
  onClearQuery: () => void;
}

export function NoProducts({ isOffline, isQueryEmpty, onClearQuery }: NoProductsProps): ReactElement {
  if (isQueryEmpty) {
    return (
      <GridState
        icon="bed-outline"
        title="No products on this phone yet"
        message="The ones you look at or place are kept here for when you have no signal."
      />
    );
  }
  return (
    <GridState
      icon="search"
      title={isOffline ? 'Nothing on this phone matches' : 'Nothing matches'}
      message={
        isOffline
          ? 'Try one word of its name, or reconnect to search the whole catalogue.'
          : 'Say what it is or what it’s for, such as “armchair” or “somewhere to keep shoes”.'
      }
    >
      <Button label="Start again" variant="tinted" onPress={onClearQuery} />
    </GridState>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: GRID_GAP / 2, paddingTop: spacing.xl },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP, padding: GRID_GAP / 2 },
});
