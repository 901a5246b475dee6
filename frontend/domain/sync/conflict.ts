import {
  areEntitiesEqual,
  COLLECTION_NAMES,
  findEntity,
  type CollectionName,
  type Entity,
} from '@/domain/plan';
import type { Opening, PlacedItem, Plan, Room, Wall } from '@/types/plan';
import type { PlanEditor } from '@/types/sync';

import type { MergeInput } from './mergePlans';
import { NEVER_EDITED } from './stampChanges';

/** Bounds the size of a stored conflict. Counts stay exact beyond it. */
const MAX_ENTITY_ID_COUNT = 200;

export type ChangeSubject = 'wall' | 'door' | 'window' | 'room' | 'item';
export type ChangeAction =
  'added' | 'moved' | 'turned' | 'resized' | 'repainted' | 'renamed' | 'changed' | 'removed';

/** What merges have brought into a plan since the user last reviewed them. */
export interface Conflict {
  editors: PlanEditor[];
  changeCounts: { action: ChangeAction; subject: ChangeSubject; count: number }[];
  /** The entities that were changed elsewhere. */
  entityIds: string[];
  /** How many entities changed on this device lost the merge, and how many changed elsewhere did. */
  lostLocalCount: number;
  lostRemoteCount: number;
}

interface EntityChange {
  name: CollectionName;
  id: string;
  before: Entity | undefined;
  after: Entity | undefined;
}

/** The changes that a person made. Automatic ones keep `updatedAt`, and rooms come and go with their walls. */
function findManualChanges(ancestor: Plan, plan: Plan): EntityChange[] {
  return COLLECTION_NAMES.flatMap((name) =>
    Object.keys({ ...ancestor[name], ...plan[name] })
      .map((id): EntityChange => ({ name, id, before: ancestor[name][id], after: plan[name][id] }))
      .filter(({ before, after }) => {
        if (!after) return name !== 'rooms';
        if (!before) return after.updatedAt !== NEVER_EDITED;
        return after.updatedAt !== before.updatedAt && !areEntitiesEqual(name, before, after);
      }),
  );
}

function getSubject(entity: Entity): ChangeSubject {
  if ('wallId' in entity) return entity.type;
  if ('productId' in entity) return 'item';
  return 'polygon' in entity ? 'room' : 'wall';
}

const FIELDS_BY_ACTION: [ChangeAction, (keyof Wall | keyof Opening | keyof Room | keyof PlacedItem)[]][] = [
  ['resized', ['widthCm', 'depthCm', 'heightCm', 'thicknessCm']],
  ['moved', ['x1', 'y1', 'x2', 'y2', 'wallId', 'offsetCm', 'x', 'y', 'elevationCm']],
  ['turned', ['rotationDeg']],
  ['renamed', ['label']],
  ['repainted', ['colorLeft', 'colorRight', 'floorColor', 'color']],
];

function getAction({ before, after }: EntityChange): ChangeAction {
  if (!before) return 'added';
  if (!after) return 'removed';
  const previousValues: Record<string, unknown> = before;
  const values: Record<string, unknown> = after;
  const match = FIELDS_BY_ACTION.find(([, fields]) =>
    fields.some((field) => previousValues[field] !== values[field]),
  );
  return match?.[0] ?? 'changed';
}

function countLostChanges(changes: EntityChange[], merged: Plan): number {
  return changes.filter(({ id, after }) => after && findEntity(merged, id)?.updatedAt !== after.updatedAt)
    .length;
}

function mergeEditors(editors: readonly PlanEditor[]): PlanEditor[] {
  return [...new Map(editors.map((editor) => [`${editor.isCaller}/${editor.displayName}`, editor])).values()];
}

/** Adds one merge to `previous`, the conflict that the user has not reviewed yet. */
export function recordConflict(
  previous: Conflict | null,
  merge: MergeInput & { merged: Plan },
  editors: readonly PlanEditor[],
): Conflict {
  const remoteChanges = findManualChanges(merge.ancestor, merge.remote);
  const localChanges = findManualChanges(merge.ancestor, merge.local);
  const entityIds = new Set(previous?.entityIds);
  const changeCounts = (previous?.changeCounts ?? []).map((changeCount) => ({ ...changeCount }));

  for (const change of remoteChanges) {
    const entity = change.after ?? change.before;
    if (!entity || (change.after && entityIds.has(change.id))) continue;
    entityIds.add(change.id);
    const action = getAction(change);
    const subject = getSubject(entity);
    const changeCount = changeCounts.find((entry) => entry.action === action && entry.subject === subject);
    if (changeCount) changeCount.count += 1;
    else changeCounts.push({ action, subject, count: 1 });
  }

  return {
    editors: mergeEditors([...(previous?.editors ?? []), ...editors]),
    changeCounts,
    entityIds: [...entityIds].slice(0, MAX_ENTITY_ID_COUNT),
    lostLocalCount: (previous?.lostLocalCount ?? 0) + countLostChanges(localChanges, merge.merged),
    lostRemoteCount: (previous?.lostRemoteCount ?? 0) + countLostChanges(remoteChanges, merge.merged),
  };
}
