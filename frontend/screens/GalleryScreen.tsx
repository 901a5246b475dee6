import type { ReactElement } from 'react';

import { Gallery } from '@/components/rendering/Gallery';

export function GalleryScreen(): ReactElement {
  return <Gallery />;
}
