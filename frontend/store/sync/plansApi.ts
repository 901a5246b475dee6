import { ApiError, toApiError, type ApiErrorCode, type HttpRequest } from '@/services/http';
import type { PlanSummary } from '@/types/plan';
import type { PlanSyncResponse, SavePlanRequest, VersionConflictResponse } from '@/types/sync';

import type { RefusalReason } from '../plans/types';
import type { SyncContext } from './syncContext';
import { syncFlagsChanged, type PlanListKind } from './syncSlice';

/** The plan routes. Each call also updates the server's reachability, and rejects only with `ApiError`. */
export interface PlansApi {
  listPlans(kind: PlanListKind): Promise<PlanSummary[]>;
  getChanges(planId: string, sinceVersion: number): Promise<PlanSyncResponse>;
  /** Also resolves for a stale base: the response then acknowledges none of the new operations. */
  saveOperations(planId: string, body: Omit<SavePlanRequest, 'deviceId'>): Promise<PlanSyncResponse>;
  renamePlan(planId: string, name: string): Promise<PlanSummary>;
  duplicatePlan(planId: string, copy: { id: string; name: string }): Promise<PlanSummary>;
  deletePlan(planId: string): Promise<PlanSummary>;
  restorePlan(planId: string): Promise<PlanSummary>;
}

const REFUSAL_REASONS: Partial<Record<ApiErrorCode, RefusalReason>> = {
  plan_read_only: 'read_only',
  plan_limit_reached: 'plan_limit',
  plan_deleted: 'deleted',
  plan_not_found: 'deleted',
  link_revoked: 'link_revoked',
  plan_id_taken: 'invalid',
  invalid_plan: 'invalid',
  product_locked: 'product_locked',
  validation_failed: 'invalid',
  body_too_large: 'invalid',
};

/** Why the server refused the request, or `null` when it should be sent again. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  return error instanceof ApiError ? (REFUSAL_REASONS[error.code] ?? null) : null;
}

function isUnreachable({ code, status }: ApiError): boolean {
  return status === null || code === 'unexpected_response' || code === 'service_unavailable';
}

export function createPlansApi({ device, dispatch, getState, http, isStopped }: SyncContext): PlansApi {
  function setReachability(isServerReachable: boolean): void {
    if (getState().sync.isServerReachable !== isServerReachable)
      dispatch(syncFlagsChanged({ isServerReachable }));
  }

  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    if (isStopped()) throw new ApiError('cancelled');
    if (!getState().sync.isConnected) throw new ApiError('network_error');
    try {
      const body = await http.request<Body>({ isBackground: true, ...request });
      setReachability(true);
      return body;
    } catch (error) {
      setReachability(!isUnreachable(toApiError(error)));
      throw error;
    }
  }

  async function sendSyncRequest(request: HttpRequest): Promise<PlanSyncResponse> {
    const response = await sendRequest<PlanSyncResponse>(request).catch((error: unknown) => {
      const { code, body } = toApiError(error);
      if (code !== 'version_conflict') throw error;
      return (body as VersionConflictResponse).sync;
    });
    device.setServerTimeMs(response.serverTimeMs);
    return response;
  }

  return {
    listPlans: (kind) => sendRequest({ url: '/plans', params: kind === 'deleted' ? { deleted: true } : {} }),
    getChanges: (planId, sinceVersion) =>
      sendSyncRequest({ url: `/plans/${planId}`, params: { sinceVersion, deviceId: device.getDeviceId() } }),
    saveOperations: (planId, body) =>
      sendSyncRequest({
        method: 'PUT',
        url: `/plans/${planId}`,
        data: { ...body, deviceId: device.getDeviceId() },
      }),
    renamePlan: (planId, name) => sendRequest({ method: 'PATCH', url: `/plans/${planId}`, data: { name } }),
    duplicatePlan: (planId, copy) =>
      sendRequest({ method: 'POST', url: `/plans/${planId}/duplicate`, data: copy, isBackground: false }),
    deletePlan: (planId) => sendRequest({ method: 'DELETE', url: `/plans/${planId}` }),
    restorePlan: (planId) => sendRequest({ method: 'POST', url: `/plans/${planId}/restore` }),
  };
}
