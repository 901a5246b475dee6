import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useEditor } from '@/hooks/editor';
import { useTracingControls } from '@/hooks/photo/useTracing';

/** Hides and shows the photo under the plan. It renders nothing for a plan without one. */
export function TracingButton(): ReactElement | null {
  const { planId, plan } = useEditor();
  const { hasPhoto, isHidden, toggleHidden } = useTracingControls(planId, plan);
  if (!hasPhoto) return null;
  return (
    <IconButton
      icon={isHidden ? 'image-outline' : 'image'}
      label={isHidden ? 'Show the photo' : 'Hide the photo'}
      variant="floating"
      color={isHidden ? 'text' : 'accent'}
      onPress={toggleHidden}
    />
  );
}
