import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MediaImage } from '@/components/media';
import { usePicturePath } from '@/hooks/rendering';
import type { ImageSize } from '@/types/rendering';

interface RenderingImageProps {
  renderingId: string;
  size: ImageSize;
  label?: string;
  style: StyleProp<ViewStyle>;
}

export function RenderingImage({ renderingId, size, label, style }: RenderingImageProps): ReactElement {
  return (
    <MediaImage
      path={usePicturePath(renderingId, size)}
      label={label}
      style={style}
      testID="rendering-image"
    />
  );
}
