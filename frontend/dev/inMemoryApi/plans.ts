import { randomUUID } from 'node:crypto';

import { createChangeSet, diffPlans, EMPTY_PLAN } from '@/domain/plan';
import type { User } from '@/types/account';
import type { ChangeSet, Plan, PlanSummary } from '@/types/plan';
import type { PlanEditor } from '@/types/sync';

import {
  addRevision,
  createSyncResponse,
  getContent,
  getForeignRevisions,
  type StoredPlan,
} from './planHistory';
import { RouteError, type RouteHandlers, type RouteRequest } from './routing';

const OTHER_DEVICE_ID = 'other-device';
const OWNER_ON_OTHER_DEVICE: PlanEditor = { displayName: 'Alex', isCaller: true };

export type NewPlanFields = Partial<Omit<PlanSummary, 'version'>> & { content?: Plan };

export interface InMemoryPlans {
  handlers: RouteHandlers;
  /** Returns the plan's id. */
  addPlan(ownerId: string, fields?: NewPlanFields): string;
  getPlan(planId: string): PlanSummary & { content: Plan };
  /** Every account's plans, deleted ones included. */
  getSummaries(): PlanSummary[];
  updateSummary(planId: string, fields: Partial<PlanSummary>): void;
  /** Saves `changes` as another device would. */
  editPlan(planId: string, changes: Partial<ChangeSet>, editor?: PlanEditor): void;
}

export function createInMemoryPlans(requireUser: (request: RouteRequest) => User): InMemoryPlans {
  const plans = new Map<string, StoredPlan>();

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

  function requireOwnPlan(request: RouteRequest): StoredPlan {
    const userId = requireUser(request).id;
    const plan = requirePlan(request.pathId);
    if (plan.ownerId !== userId) throw new RouteError('plan_not_found');
    return plan;
  }

  function requireLivePlan(request: RouteRequest): StoredPlan {
    const plan = requireOwnPlan(request);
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
    'GET /plans': (request) => {
      const userId = requireUser(request).id;
      return [...plans.values()]
        .filter(
          ({ ownerId, summary }) => ownerId === userId && !!summary.deletedAt === !!request.query.deleted,
        )
        .map(({ summary }) => summary);
    },
    'GET /plans/{plan_id}': (request) =>
      createSyncResponse(
        requireOwnPlan(request),
        Number(request.query.sinceVersion ?? 0),
        `${request.query.deviceId}`,
      ),
    'PUT /plans/{plan_id}': (request) => {
      const { baseVersion, deviceId, name, operations } = request.body;
      const user = requireUser(request);
      if (baseVersion === 0 && !plans.has(request.pathId)) insertPlan(user.id, request.pathId, name);
      const plan = requireOwnPlan(request);
      const lastSequenceNumber = plan.lastSequenceNumbers.get(deviceId) ?? 0;
      const newOperations = operations.filter(({ sequenceNumber }) => sequenceNumber > lastSequenceNumber);
      if (newOperations.length === 0) return createSyncResponse(plan, baseVersion, deviceId);

      if (requireLivePlan(request).summary.readOnly) throw new RouteError('plan_read_only');
      if (getForeignRevisions(plan, baseVersion, deviceId).length > 0) {
        throw new RouteError('version_conflict', { sync: createSyncResponse(plan, baseVersion, deviceId) });
      }
      const changeSets = newOperations.map(({ changes }) => changes);
      addRevision(plan, changeSets, deviceId, { displayName: user.displayName, isCaller: true });
      plan.lastSequenceNumbers.set(deviceId, newOperations[newOperations.length - 1].sequenceNumber);
      return createSyncResponse(plan, baseVersion, deviceId);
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
      const plan = requireOwnPlan(request);
      return updateSummary(plan, { deletedAt: plan.summary.deletedAt ?? new Date().toISOString() });
    },
    'POST /plans/{plan_id}/restore': (request) => updateSummary(requireOwnPlan(request), { deletedAt: null }),
  };

  return {
    handlers,
    addPlan,
    getPlan: (planId) => ({ ...requirePlan(planId).summary, content: getContent(requirePlan(planId)) }),
    getSummaries: () => [...plans.values()].map(({ summary }) => summary),
    updateSummary: (planId, fields) => void updateSummary(requirePlan(planId), fields),
    editPlan: (planId, changes, editor = OWNER_ON_OTHER_DEVICE) =>
      addRevision(requirePlan(planId), [createChangeSet(changes)], OTHER_DEVICE_ID, editor),
  };
}
