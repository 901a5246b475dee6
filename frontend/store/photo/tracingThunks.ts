import { createTracedPlan } from '@/domain/edits';
import { createTracing, type Tracing } from '@/domain/photo';

import type { AppThunk } from '../createStore';
import { fetchJob } from '../jobs';
import { deleteMediaFile, getMediaPath } from '../media';
import { getAccountPrefix } from '../persistence/storageKeys';
import { selectUnits, selectUser } from '../session/sessionSlice';
import { selectTracing, tracingReceived } from './tracingSlice';

function getTracingPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}tracing-v1/`;
}

function getTracingKey(userId: string, planId: string): string {
  return getTracingPrefix(userId) + planId;
}

/** A failed write loses nothing of the plan, and the layer is built again from its job. */
export function saveTracing(planId: string, tracing: Tracing): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId) return;
    dispatch(tracingReceived({ planId, tracing }));
    await keyValueStorage
      .setItem(getTracingKey(userId, planId), JSON.stringify(tracing))
      .catch((error: unknown) => console.warn('Storing a tracing layer failed', error));
  };
}

/** Reads the layer from the device. For a traced plan that has none there, it asks for the job with the plan's id. */
export function loadTracing(planId: string, { isTraced }: { isTraced: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    const isNeeded = (): boolean =>
      selectUser(getState())?.id === userId && !selectTracing(getState(), planId);
    if (!userId || !isNeeded()) return;

    const tracing = await keyValueStorage
      .getItem(getTracingKey(userId, planId))
      .then((json): Tracing | null => JSON.parse(json ?? 'null'))
      .catch(() => null);
    if (tracing && isNeeded()) dispatch(tracingReceived({ planId, tracing }));
    if (!isTraced || !isNeeded()) return;

    const result = (await dispatch(fetchJob(planId)))?.result;
    if (result?.kind !== 'photo_plan' || !isNeeded()) return;
    const tracedPlan = createTracedPlan(result, selectUnits(getState()));
    await dispatch(saveTracing(planId, createTracing(result.tracing, tracedPlan)));
  };
}

/** A copy keeps its source's wall ids, so the same anchors hold. */
export function copyTracing(sourcePlanId: string, copyPlanId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The source's walls may not be on the device, so the server is asked whether it was traced.
    await dispatch(loadTracing(sourcePlanId, { isTraced: true }));
    const tracing = selectTracing(getState(), sourcePlanId);
    if (tracing) await dispatch(saveTracing(copyPlanId, tracing));
  };
}

/** Deletes the rows of `planIds`, and each photo that no other plan's row names. */
export function deleteTracings(planIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage }) => {
    const userId = selectUser(getState())?.id;
    if (!userId) return;
    const keys = (await keyValueStorage.getAllKeys()).filter((key) =>
      key.startsWith(getTracingPrefix(userId)),
    );
    const deletedKeys = planIds
      .map((planId) => getTracingKey(userId, planId))
      .filter((key) => keys.includes(key));
    if (deletedKeys.length === 0) return;

    const rows = (await keyValueStorage.multiGet(keys)).map(([key, json]) => ({
      isDeleted: deletedKeys.includes(key),
      imageKey: (JSON.parse(json ?? 'null') as Tracing | null)?.image.key,
    }));
    const keptImageKeys = new Set(rows.filter(({ isDeleted }) => !isDeleted).map(({ imageKey }) => imageKey));
    for (const { imageKey } of rows) {
      if (imageKey && !keptImageKeys.has(imageKey))
        await dispatch(deleteMediaFile(userId, getMediaPath(imageKey)));
    }
    await keyValueStorage.multiRemove(deletedKeys);
  };
}
