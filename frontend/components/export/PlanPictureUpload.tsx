import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { getIndoorAreaCm2 } from '@/domain/edits';
import { createThumbnailPage } from '@/domain/export';
import { EMPTY_PLAN } from '@/domain/plan';
import { usePlanProducts } from '@/hooks/catalog';
import { useIsOnline, usePlanContent } from '@/hooks/sync';
import { uploadPlanPicture } from '@/store/export/uploadPlanPicture';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPlanRecord } from '@/store/plans';

import { useOffscreenCapture } from './useOffscreenCapture';

/** Open Graph's shape, at half its size so that lines keep the weight that they have on a card. */
const PAGE_SIZE = { width: 600, height: 315 };
const PICTURE_WIDTH_PX = 1200;

interface PlanPictureUploadProps {
  planId: string;
  /** How long the plan must be synced and unchanged first. */
  delayMs: number;
  onSettled?: () => void;
}

/** Draws the plan off screen and uploads the picture, again after each change while it is mounted. */
export function PlanPictureUpload({
  planId,
  delayMs,
  onSettled,
}: PlanPictureUploadProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const plan = usePlanContent(planId);
  const products = usePlanProducts(plan ?? EMPTY_PLAN);
  const isOnline = useIsOnline();
  const isSynced = useAppSelector((state) => {
    const record = selectPlanRecord(state, planId);
    return record !== undefined && record.summary.version > 0 && record.pendingOperationCount === 0;
  });
  const { host, capturePage } = useOffscreenCapture();

  const uploadPicture = useEffectEvent(async (isCurrent: () => boolean) => {
    if (!plan) return;
    try {
      const bytes = await capturePage(createThumbnailPage(plan, products, PAGE_SIZE), PICTURE_WIDTH_PX);
      if (isCurrent()) await dispatch(uploadPlanPicture(planId, bytes, getIndoorAreaCm2(plan)));
    } catch {
      // The previous picture stays until the next edit, or until the Share sheet is opened.
    }
    if (isCurrent()) onSettled?.();
  });

  useEffect(() => {
    if (!isOnline || !isSynced) return;
    let isCurrent = true;
    const timer = setTimeout(() => void uploadPicture(() => isCurrent), delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [plan, products, isOnline, isSynced, delayMs]);

  return host;
}
