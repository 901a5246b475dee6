import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from './Skeleton';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface CardSkeletonProps {
  width: number;
  pictureAspectRatio: number;
}

/** A grid card that is loading: a picture above two lines of text. */
export function CardSkeleton({ width, pictureAspectRatio }: CardSkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { width, backgroundColor: colors.card }]}>
      <Skeleton style={{ height: width / pictureAspectRatio - spacing.md, borderRadius: radii.md }} />
      <Skeleton style={styles.name} />
      <Skeleton style={styles.caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg - 2 },
  name: { width: '65%', height: 16, marginTop: spacing.xs },
  caption: { width: '40%', height: 12 },
});
