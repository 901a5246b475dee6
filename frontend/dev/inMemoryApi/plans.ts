import { randomUUID } from 'node:crypto';

import { createChangeSet, diffPlans, EMPTY_PLAN } from '@/domain/plan';
import type { User } from '@/types/account';
import type { ChangeSet, Plan, PlanSummary } from '@/types/plan';
import type { PlanEditor, PlanSyncResponse } from '@/types/sync';

import {
  addRevision,
  createSyncResponse,
  getContent,
  getForeignRevisions,
  type StoredPlan,
} from './planHistory';
import { createInMemorySharing, getSummaryFor, type InMemorySharing } from './planSharing';
import { RouteError, type RouteHandlers, type RouteRequest } from './routing';

const OTHER_DEVICE_ID = 'other-device';
const OWNER_ON_OTHER_DEVICE: PlanEditor = { displayName: 'Alex', isCaller: true };

export type NewPlanFields = Partial<Omit<PlanSummary, 'version'>> & { content?: Plan };

export interface InMemoryPlans extends InMemorySharing {
  handlers: RouteHandlers;
  /** Returns the plan's id. */
  addPlan(ownerId: string, fields?: NewPlanFields): string;
  getPlan(planId: string): PlanSummary & { content: Plan };
  /** Every account's plans, deleted ones included. */
  getSummaries(): PlanSummary[];
  updateSummary(planId: string, fields: Partial<PlanSummary>): void;
  /** Saves `changes` as another device would, and sends them on the plan's sockets. */
  editPlan(planId: string, changes: Partial<ChangeSet>, editor?: PlanEditor): void;
}

export function createInMemoryPlans(requireUser: (request: RouteRequest) => User): InMemoryPlans {
  const plans = new Map<string, StoredPlan>();
  const {
    handlers: sharingHandlers,
    hasAccess,
    requireAccess,
    ...sharing
  } = createInMemorySharing(requireUser, requirePlan);

  function insertPlan(ownerId: string, id: string, name: string): StoredPlan {
    const now = new Date().toISOString();
    const summary = {
      id,
      name,
      version: 0,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
      readOnly: false,
      thumbnailKey: null,
      lastEditorName: null,
      sharedBy: null,
    };
    const plan: StoredPlan = {
      ownerId,
      summary,
      revisions: [],
      tombstones: new Set(),
      lastSequenceNumbers: new Map(),
    };
    plans.set(id, plan);
    return plan;
  }

  function requirePlan(planId: string): StoredPlan {
    const plan = plans.get(planId);
    if (!plan) throw new RouteError('plan_not_found');
    return plan;
  }

  function requireAccessiblePlan(request: RouteRequest): StoredPlan {
    const userId = requireUser(request).id;
    const plan = requirePlan(request.pathId);
    requireAccess(plan, userId);
    return plan;
  }

  function createResponse(request: RouteRequest, sinceVersion: number, deviceId: string): PlanSyncResponse {
    const plan = requireAccessiblePlan(request);
    return {
      ...createSyncResponse(plan, sinceVersion, deviceId),
      plan: getSummaryFor(plan, requireUser(request).id),
    };
  }

  function requireLivePlan(request: RouteRequest): StoredPlan {
    const plan = requireAccessiblePlan(request);
    if (plan.summary.deletedAt) throw new RouteError('plan_deleted');
    return plan;
  }

  function updateSummary(plan: StoredPlan, fields: Partial<PlanSummary>): PlanSummary {
    plan.summary = { ...plan.summary, ...fields };
    return plan.summary;
  }

  function addPlan(
    ownerId: string,
    { id = randomUUID(), content = EMPTY_PLAN, ...fields }: NewPlanFields = {},
  ): string {
    const plan = insertPlan(ownerId, id, 'Maple Street');
    addRevision(plan, [diffPlans(EMPTY_PLAN, content)], OTHER_DEVICE_ID, OWNER_ON_OTHER_DEVICE);
    return updateSummary(plan, fields).id;
  }

  const handlers: RouteHandlers = {
    ...sharingHandlers,
    'GET /plans': (request) => {
      const userId = requireUser(request).id;
      return [...plans.values()]
        .filter((plan) => hasAccess(plan, userId) && !!plan.summary.deletedAt === !!request.query.deleted)
        .map((plan) => getSummaryFor(plan, userId));
    },
    'GET /plans/{plan_id}': (request) =>
      createResponse(request, Number(request.query.sinceVersion ?? 0), `${request.query.deviceId}`),
    'PUT /plans/{plan_id}': (request) => {
      const { baseVersion, deviceId, name, operations } = request.body;
      const user = requireUser(request);
      if (baseVersion === 0 && !plans.has(request.pathId)) insertPlan(user.id, request.pathId, name);
      const plan = requireAccessiblePlan(request);
      const lastSequenceNumber = plan.lastSequenceNumbers.get(deviceId) ?? 0;
      const newOperations = operations.filter(({ sequenceNumber }) => sequenceNumber > lastSequenceNumber);
      if (newOperations.length === 0) return createResponse(request, baseVersion, deviceId);

      if (requireLivePlan(request).summary.readOnly) throw new RouteError('plan_read_only');
      if (getForeignRevisions(plan, baseVersion, deviceId).length > 0) {
        throw new RouteError('version_conflict', { sync: createResponse(request, baseVersion, deviceId) });
      }
      const changeSets = newOperations.map(({ changes }) => changes);
      addRevision(plan, changeSets, deviceId, { displayName: user.displayName, isCaller: true });
      plan.lastSequenceNumbers.set(deviceId, newOperations[newOperations.length - 1].sequenceNumber);
      return createResponse(request, baseVersion, deviceId);
    },
    'PATCH /plans/{plan_id}': (request) =>
      updateSummary(requireLivePlan(request), { name: request.body.name }),
    'POST /plans/{plan_id}/duplicate': (request) => {
      const source = requireLivePlan(request);
      if (!plans.has(request.body.id))
        addPlan(source.ownerId, { ...request.body, content: getContent(source) });
      return requirePlan(request.body.id).summary;
    },
    'DELETE /plans/{plan_id}': (request) => {
      const plan = requireAccessiblePlan(request);
      return updateSummary(plan, { deletedAt: plan.summary.deletedAt ?? new Date().toISOString() });
    },
    'POST /plans/{plan_id}/restore': (request) =>
      updateSummary(requireAccessiblePlan(request), { deletedAt: null }),
  };

  return {
    ...sharing,
    handlers,
    addPlan,
    getPlan: (planId) => ({ ...requirePlan(planId).summary, content: getContent(requirePlan(planId)) }),
    getSummaries: () => [...plans.values()].map(({ summary }) => summary),
    updateSummary: (planId, fields) => void updateSummary(requirePlan(planId), fields),
    editPlan(planId, changes, editor = OWNER_ON_OTHER_DEVICE) {
      const plan = requirePlan(planId);
      const baseVersion = plan.summary.version;
      addRevision(plan, [createChangeSet(changes)], OTHER_DEVICE_ID, editor);
      const { version, updatedAt } = plan.summary;
      const response = createSyncResponse(plan, baseVersion, '');
      sharing.broadcast(planId, {
        type: 'change',
        baseVersion,
        version,
        updatedAt,
        changes: response.changes,
      });
    },
  };
}
