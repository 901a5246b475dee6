import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { isObjectId } from '@/domain/objects';
import { useThumbnail } from '@/hooks/catalog';
import type { Product } from '@/types/catalog';

export const PRODUCT_IMAGE_ASPECT_RATIO = 4 / 3;
const FADE_DURATION_MS = 160;

interface ProductImageProps {
  product: Product;
  /** Defaults to the product's first colour. */
  color?: string | null;
  /** A variant's model. */
  modelKey?: string;
  width: number;
  height?: number;
}

/** A product's thumbnail on a transparent ground. It is decorative: the control around it has the label. */
export function ProductImage({
  product,
  color,
  modelKey = product.modelKey,
  width,
  height = Math.round(width / PRODUCT_IMAGE_ASPECT_RATIO),
}: ProductImageProps): ReactElement {
  const { uri, attemptIndex, reportFailure } = useThumbnail(modelKey, color ?? product.colors[0]);
  // Keyed by product, because a list recycles this component for other products.
  const [loadedProductId, setLoadedProductId] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {loadedProductId !== product.id && (
        <Icon name="cube-outline" size={Math.min(28, height / 2)} color="outline" />
      )}
      <Image
        key={attemptIndex}
        source={uri === null ? null : { uri }}
        recyclingKey={product.id}
        contentFit="contain"
        // A copy of a private picture in the image view's disk cache would outlive the account's files.
        cachePolicy={isObjectId(modelKey) ? 'memory' : 'memory-disk'}
        transition={FADE_DURATION_MS}
        onLoad={() => setLoadedProductId(product.id)}
        onError={() => {
          setLoadedProductId(null);
          reportFailure();
        }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
