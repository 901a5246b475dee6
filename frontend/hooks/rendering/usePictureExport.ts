import { useState } from 'react';

import { createFileName } from '@/domain/export';
import { getRenderingPath } from '@/domain/rendering';
import { useServices } from '@/hooks/app/useServices';
import { useBillingStatus } from '@/hooks/billing';
import { useAppDispatch } from '@/store/hooks';
import { downloadPicture } from '@/store/rendering';
import type { ImageSize } from '@/types/rendering';

export type PictureAction = 'save' | 'share';
export type PictureExportOutcome = 'saved' | 'shared' | 'denied' | 'failed';

interface PictureExport {
  runningAction: PictureAction | null;
  /** Never rejects. */
  exportPicture(action: PictureAction): Promise<PictureExportOutcome>;
}

/** The API path of the picture as the account's tier may have it. */
export function usePicturePath(renderingId: string, size: ImageSize): string {
  return getRenderingPath(renderingId, size, useBillingStatus()?.capabilities.hasExportFooter ?? true);
}

export function usePictureExport(renderingId: string, name: string): PictureExport {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const path = usePicturePath(renderingId, 'full');
  const [runningAction, setRunningAction] = useState<PictureAction | null>(null);

  async function runAction(action: PictureAction): Promise<PictureExportOutcome> {
    const bytes = await dispatch(downloadPicture(path));
    const file = { name: createFileName(name, 'jpg'), mimeType: 'image/jpeg', bytes };
    if (action === 'save') return sharing.saveImageToGallery(file);
    await sharing.shareFile(file);
    return 'shared';
  }

  return {
    runningAction,
    async exportPicture(action) {
      setRunningAction(action);
      const outcome = await runAction(action).catch(() => 'failed' as const);
      setRunningAction(null);
      return outcome;
    },
  };
}
