import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectPlanRecords } from '@/store/plans';

import { PlanPictureUpload } from './PlanPictureUpload';

/** Long enough that a session of editing uploads a few pictures, and not one per edit. */
const IDLE_DELAY_MS = 20_000;

/** Keeps the pictures of the plans that are edited on this device up to date. It shows nothing. */
export function EditedPlanPictures(): ReactElement[] {
  const pendingIds = useAppSelector(
    (state) =>
      selectPlanRecords(state).flatMap((record) =>
        record.pendingOperationCount > 0 ? record.summary.id : [],
      ),
    shallowEqual,
  );
  const [outdatedIds, setOutdatedIds] = useState<string[]>([]);
  const newIds = pendingIds.filter((planId) => !outdatedIds.includes(planId));
  if (newIds.length > 0) setOutdatedIds([...outdatedIds, ...newIds]);

  return outdatedIds.map((planId) => (
    <PlanPictureUpload
      key={planId}
      planId={planId}
      delayMs={IDLE_DELAY_MS}
      onSettled={() => setOutdatedIds((ids) => ids.filter((id) => id !== planId))}
    />
  ));
}
