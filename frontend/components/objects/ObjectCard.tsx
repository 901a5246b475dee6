import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridStyles } from '@/components/catalog/gridStyles';
import { PRODUCT_IMAGE_ASPECT_RATIO, ProductImage } from '@/components/catalog/ProductImage';
import { ProgressBar } from '@/components/jobs';
import { MediaImage } from '@/components/media';
import { AppText, Icon, spacing, Touchable, useTheme } from '@/components/ui';
import { formatProductSize } from '@/domain/catalog';
import { describeObjectFailure, OBJECT_STAGES } from '@/domain/objects';
import { useUnits } from '@/hooks/account';
import { useJob } from '@/hooks/jobs';
import type { Job } from '@/types/jobs';
import type { UserObject } from '@/types/objects';
import type { Units } from '@/types/plan';

function describeStatus(
  { status, product, errorCode }: UserObject,
  job: Job | undefined,
  units: Units,
): string {
  if (product) return formatProductSize(product, units);
  if (status === 'failed') return `${describeObjectFailure(errorCode).title}. Credit returned.`;
  if ((job?.status ?? status) === 'queued') return 'Waiting for its turn';
  return OBJECT_STAGES.find(({ id }) => id === job?.stage)?.label ?? 'Working on it';
}

interface ObjectCardProps {
  object: UserObject;
  width: number;
  onPress: () => void;
}

/** Shows the model once it is ready, and until then the photo. */
export function ObjectCard({ object, width, onPress }: ObjectCardProps): ReactElement {
  const { colors } = useTheme();
  const { id, input, status, product } = object;
  const isRunning = status === 'queued' || status === 'processing';
  const job = useJob(isRunning ? id : null);
  const statusText = describeStatus(object, job, useUnits());
  const height = Math.round(width / PRODUCT_IMAGE_ASPECT_RATIO) + 2 * spacing.xs;
  return (
    <Touchable
      aria-label={`${input.name}, ${statusText}`}
      onPress={onPress}
      pressedScale={0.98}
      style={[gridStyles.card, { backgroundColor: colors.card }]}
      testID="object-card"
    >
      <View style={[styles.picture, { height, backgroundColor: colors.productGround }]}>
        {product ? (
          <ProductImage product={product} width={width} />
        ) : (
          <MediaImage mediaKey={input.photoKey} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="label" numberOfLines={2} style={gridStyles.cardName}>
          {input.name}
        </AppText>
        <AppText variant="caption" color={status === 'failed' ? 'warning' : 'secondaryText'}>
          {statusText}
        </AppText>
        {isRunning && (
          <View style={styles.progress}>
            <ProgressBar value={job?.progress ?? 0} />
          </View>
        )}
      </View>
      {!product && (
        <View style={[gridStyles.cardBadge, { backgroundColor: colors.card }]}>
          <Icon name={isRunning ? 'sparkles' : 'alert'} size={16} color={isRunning ? 'ai' : 'warning'} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  details: { padding: spacing.md, paddingTop: spacing.md - 2 },
  progress: { marginTop: spacing.sm },
});
