import { useConfirm, useToast } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePictureExport } from '@/hooks/rendering';
import type { Rendering } from '@/types/rendering';

interface PictureActions {
  isBusy: boolean;
  savePicture(): void;
  sharePicture(): void;
}

/** Saves or shares a picture, and tells the user how it went. */
export function usePictureActions(rendering: Rendering, planName: string): PictureActions {
  const showToast = useToast();
  const confirm = useConfirm();
  const { linking } = useServices();
  const { runningAction, exportPicture } = usePictureExport(rendering.id, `${planName} - ${rendering.title}`);

  async function runAction(action: 'save' | 'share'): Promise<void> {
    const outcome = await exportPicture(action);
    if (outcome === 'saved') showToast({ message: 'Saved to your photos' });
    if (outcome === 'failed')
      showToast({ message: `We couldn’t ${action} the picture. Check your connection and try again.` });
    const shouldOpenSettings =
      outcome === 'denied' &&
      (await confirm({
        title: 'Allow Roomwright to save photos',
        message: 'Turn it on in Settings, then save the picture again.',
        confirmLabel: 'Open Settings',
      }));
    if (shouldOpenSettings) await linking.openSettings();
  }

  return {
    isBusy: runningAction !== null,
    savePicture: () => void runAction('save'),
    sharePicture: () => void runAction('share'),
  };
}
