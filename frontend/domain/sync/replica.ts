import {
  applyChangeSet,
  createPlanFromCollections,
  diffPlanRevisions,
  diffPlans,
  EMPTY_PLAN,
  findEntity,
  getCollection,
  getUpsertedIds,
  getUpserts,
  isChangeSetEmpty,
  repairChangedPlan,
  repairPlan,
  type CollectionName,
  type EntityTypes,
} from '@/domain/plan';
import type { ChangeSet, Plan } from '@/types/plan';
import type { Operation, PlanSyncResponse } from '@/types/sync';

import { mergePlans, type MergeInput } from './mergePlans';

/** One device's copy of a plan. */
export interface PlanReplica {
  /** The server's content at `baseVersion`. Version 0 means that nothing has come from the server yet. */
  readonly base: Plan;
  readonly baseVersion: number;
  /** The operations that the server has not acknowledged, by ascending `sequenceNumber`. */
  readonly queue: readonly Operation[];
  /** What the user sees: `base` with `queue` applied, or `base` repaired when `queue` is empty. */
  readonly plan: Plan;
}

export interface ReplicaUpdate {
  replica: PlanReplica;
  /** Set when queued operations had to be merged with changes from elsewhere. */
  merge: (MergeInput & { merged: Plan }) | null;
}

export const EMPTY_REPLICA: PlanReplica = { base: EMPTY_PLAN, baseVersion: 0, queue: [], plan: EMPTY_PLAN };

/** Equals applying each change set in turn, but copies `plan` once. */
export function applyChangeSets(plan: Plan, changeSets: readonly ChangeSet[]): Plan {
  if (changeSets.length <= 1) return changeSets.reduce(applyChangeSet, plan);
  return createPlanFromCollections(<Name extends CollectionName>(name: Name) => {
    const entities: Record<string, EntityTypes[Name]> = { ...getCollection(plan, name) };
    for (const changes of changeSets) {
      for (const entity of getUpserts(changes, name)) entities[entity.id] = entity;
      for (const id of changes.deletedIds) delete entities[id];
    }
    return entities;
  });
}

function applyOperations(plan: Plan, operations: readonly Operation[]): Plan {
  return applyChangeSets(
    plan,
    operations.map(({ changes }) => changes),
  );
}

export function createReplica(
  base: Plan,
  baseVersion: number,
  queue: readonly Operation[] = [],
): PlanReplica {
  return {
    base,
    baseVersion,
    queue,
    plan: queue.length > 0 ? applyOperations(base, queue) : repairPlan(base),
  };
}

/** Repair derives ids from content, so any id that `base` lacks may have a tombstone on the server. */
function getChangesFromBase(base: Plan, plan: Plan): ChangeSet {
  const changes = diffPlanRevisions(base, plan);
  return { ...changes, restoredIds: getUpsertedIds(changes).filter((id) => !findEntity(base, id)) };
}

/** Applies and queues `changes`, which are relative to `replica.plan`. */
export function enqueueChanges(
  replica: PlanReplica,
  changes: ChangeSet,
  sequenceNumber: number,
): PlanReplica {
  const plan = applyChangeSet(replica.plan, changes);
  const hasUnsentRepairs = replica.queue.length === 0 && replica.plan !== replica.base;
  const operation = {
    sequenceNumber,
    changes: hasUnsentRepairs ? getChangesFromBase(replica.base, plan) : changes,
  };
  return { ...replica, plan, queue: [...replica.queue, operation] };
}

/**
 * Advances `replica` to the version in `response`, which answers a request made with its `baseVersion`.
 * After a merge, one new operation replaces the queue.
 */
export function applySyncResponse(
  replica: PlanReplica,
  response: Omit<PlanSyncResponse, 'serverTimeMs'>,
  allocateSequenceNumber: () => number,
): ReplicaUpdate {
  const baseVersion = response.plan.version;
  const queue = replica.queue.filter(
    ({ sequenceNumber }) => sequenceNumber > response.lastAppliedSequenceNumber,
  );
  const acknowledged = replica.queue.slice(0, replica.queue.length - queue.length);

  // The response repeats this device's own writes. Only what differs from them came from elsewhere.
  const isFullyAcknowledged = acknowledged.length > 0 && queue.length === 0;
  const ancestor = isFullyAcknowledged ? replica.plan : applyOperations(replica.base, acknowledged);
  // A server that is behind `replica`, as after a restored backup, answers with its whole content.
  const responseBase = baseVersion < replica.baseVersion ? EMPTY_PLAN : replica.base;
  const remoteChanges = diffPlanRevisions(ancestor, applyChangeSet(responseBase, response.changes));
  if (isChangeSetEmpty(remoteChanges)) {
    return { replica: { base: ancestor, baseVersion, queue, plan: replica.plan }, merge: null };
  }

  const remote = applyChangeSet(ancestor, remoteChanges);
  if (queue.length === 0) {
    const plan = ancestor === replica.plan ? repairChangedPlan(ancestor, remote) : repairPlan(remote);
    return { replica: { base: remote, baseVersion, queue, plan }, merge: null };
  }

  const input = { ancestor, local: replica.plan, remote };
  const merged = mergePlans(input);
  const changes = getChangesFromBase(remote, merged);
  const rebasedQueue = isChangeSetEmpty(changes)
    ? []
    : [{ sequenceNumber: allocateSequenceNumber(), changes }];
  // The two sides can hold the same content, as when both made the same copy of a plan.
  const isConflict = [ancestor, replica.plan].every((plan) => !isChangeSetEmpty(diffPlans(plan, remote)));
  return {
    replica: { base: remote, baseVersion, queue: rebasedQueue, plan: merged },
    merge: isConflict ? { ...input, merged } : null,
  };
}
