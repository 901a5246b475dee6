import type { Conflict } from '@/domain/sync';
import type { PlanSummary } from '@/types/plan';

export type SyncState = 'synced' | 'pending' | 'conflict';

/** Why a plan is out of the account's reach. A shared plan that its owner deleted counts as `link_revoked`. */
export type LossReason = 'deleted' | 'link_revoked';

/** Why the server refused a change. */
export type RefusalReason = LossReason | 'read_only' | 'invalid' | 'plan_limit' | 'product_locked';

export type ReadOnlyReason = 'plan_limit' | 'owner_plan_limit' | 'refused_edits';

export type EditRefusalReason = 'offline_limit' | 'read_only' | 'plan_changed';

export type EditOutcome = { status: 'accepted' } | { status: 'refused'; reason: EditRefusalReason };

export type PlanActionOutcome =
  | { status: 'done'; planId: string; hasOmittedObjects?: true }
  | { status: 'plan_limit' }
  | { status: 'offline' }
  | { status: 'read_only' }
  | { status: 'product_locked' }
  | { status: 'failed' };

/** Why a plan's content could not be loaded. */
export type LoadFailure = 'unavailableOffline' | 'error' | LossReason;

export type PlanDocumentStatus = 'loading' | 'ready' | LoadFailure;

/** A rename, deletion or restoration that the server has not acknowledged. */
export type PendingFields = Partial<Pick<PlanSummary, 'name' | 'deletedAt'>>;

/** What the device knows of a plan without loading its content. */
export interface PlanRecord {
  /** The last summary from the server. `version` is 0 until the server has created the plan. */
  summary: PlanSummary;
  pendingFields: PendingFields;
  pendingOperationCount: number;
  /** The time of the latest queued operation, or `null` when there is none. */
  editedAt: string | null;
  /** The server version of the content on this device, or `null` when there is no content. */
  cachedVersion: number | null;
  conflict: Conflict | null;
  /** Set while the queued operations wait for "Save as a copy" or "Discard". */
  refusalReason: RefusalReason | null;
}

export interface PlanListItem extends Omit<PlanSummary, 'version' | 'thumbnailKey' | 'lastEditorName'> {
  syncState: SyncState;
  refusalReason: RefusalReason | null;
  isAvailableOffline: boolean;
}

/** `offline` and `error` occur only when the device has nothing to list. */
export type PlanListStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface OfflineReadiness {
  status: 'unavailable' | 'preparing' | 'ready';
  cachedPlanCount: number;
  planCount: number;
}
