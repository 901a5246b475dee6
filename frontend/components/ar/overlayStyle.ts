import { darkColors, radii } from '@/components/ui';

/** Text over the camera keeps its contrast on any picture, in both themes. */
export const overlayPill = { backgroundColor: 'rgba(15, 23, 42, 0.82)', borderRadius: radii.pill } as const;
export const overlayText = { color: darkColors.text } as const;
