import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing';
import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { SyncBadge } from '@/components/sync';
import { AppText, Card, radii, shadows, spacing, useTheme } from '@/components/ui';
import { drawThumbnail } from '@/domain/drawing';
import { createTwoBedroomFlat, PLAN_TEMPLATES } from '@/domain/templates';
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

export function ColorPicture({ size }: IntroPictureProps): ReactElement {
  return <HomeIllustration height={size * 0.86} />;
}

export function SyncPicture({ size }: IntroPictureProps): ReactElement {
  const cardWidth = size * 0.56;
  const templates = useMemo(
    () =>
      PLAN_TEMPLATES.filter(({ id }) => id === 'studio' || id === 'house').map(({ name, createPlan }) => ({
        name,
        plan: createPlan(),
      })),
    [],
  );
  return (
    <View style={styles.cards}>
      {templates.map(({ name, plan }, index) => (
        <Card
          key={name}
          style={[styles.planCard, index === 0 ? styles.backCard : styles.frontCard, { width: cardWidth }]}
        >
          <PlanThumbnail plan={plan} width={cardWidth - 2 * spacing.md} height={cardWidth * 0.75} />
          <AppText variant="heading">{name}</AppText>
          <SyncBadge state="synced" />
        </Card>
      ))}
    </View>
  );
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
  cards: { flexDirection: 'row', alignItems: 'center' },
  planCard: { ...shadows.floating, gap: spacing.xs, padding: spacing.md },
  backCard: { marginRight: -spacing.xl, transform: [{ rotate: '-6deg' }, { translateY: -spacing.xl }] },
  frontCard: { transform: [{ rotate: '5deg' }, { translateY: spacing.xl }] },
});
