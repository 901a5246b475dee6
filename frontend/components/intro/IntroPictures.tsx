import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing';
import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { RenderingIllustration } from '@/components/illustrations/RenderingIllustration';
import { AppText, Card, radii, shadows, spacing, useTheme } from '@/components/ui';
import { drawThumbnail } from '@/domain/drawing';
import { createTwoBedroomFlat } from '@/domain/templates';
import { formatLength } from '@/domain/units';
import { getPlanGeometry } from '@/domain/plan';
import { useServices } from '@/hooks/app/useServices';

export interface IntroPictureProps {
  size: number;
}

export function DrawingPicture({ size }: IntroPictureProps): ReactElement {
  const { colors } = useTheme();
  const units = useServices().getLocaleUnits();
  const plan = useMemo(() => createTwoBedroomFlat(), []);
  const { minX = 0, maxX = 0 } = getPlanGeometry(plan).bounds ?? {};
  const thumbnailSize = { width: size - 2 * spacing.lg, height: size * 0.8 };
  const { scale } = drawThumbnail(plan, thumbnailSize).transform;
  return (
    <Card style={[styles.drawingCard, { width: size }]}>
      <View style={[styles.dimension, { width: (maxX - minX) * scale }]}>
        <View style={[styles.dimensionLine, { borderColor: colors.accent }]}>
          <View style={[styles.dimensionStroke, { backgroundColor: colors.accent }]} />
        </View>
        <View style={[styles.pill, { backgroundColor: colors.accent }]}>
          <AppText variant="label" color="onAccent">
            {formatLength(maxX - minX, units)}
          </AppText>
        </View>
      </View>
      <PlanThumbnail plan={plan} {...thumbnailSize} />
    </Card>
  );
}

export function FurnishingPicture({ size }: IntroPictureProps): ReactElement {
  return <HomeIllustration height={size * 0.86} />;
}

export function RenderingPicture({ size }: IntroPictureProps): ReactElement {
  return <RenderingIllustration height={size * 0.6} />;
}

const styles = StyleSheet.create({
  drawingCard: { ...shadows.floating, paddingBottom: spacing.xs },
  dimension: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  dimensionLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 10,
    justifyContent: 'center',
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
  dimensionStroke: { height: 1.5 },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
