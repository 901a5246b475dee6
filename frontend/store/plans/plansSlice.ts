import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { Conflict, History, PlanReplica } from '@/domain/sync';
import type { PlanSummary } from '@/types/plan';

import { sessionEnded } from '../session/sessionSlice';
import { createPlanRecord, getLossReason, isPlanShared } from './planRecord';
import type { LoadFailure, PendingFields, PlanRecord, RefusalReason } from './types';

type ByPlanId<Value> = Partial<Record<string, Value>>;
type PlanAction<Fields = unknown> = PayloadAction<{ planId: string } & Fields>;

export interface PlansState {
  records: ByPlanId<PlanRecord>;
  /** The content that is in memory. */
  replicas: ByPlanId<PlanReplica>;
  histories: ByPlanId<History>;
  loadFailures: ByPlanId<LoadFailure>;
}

const initialState: PlansState = { records: {}, replicas: {}, histories: {}, loadFailures: {} };

// Immer skips a frozen object, so a shallow freeze keeps it from walking every entity of a plan.
function setOpaqueValue<Value>(values: ByPlanId<Value>, planId: string, value: Value): void {
  values[planId] = freeze(value, false);
}

function setReplica(state: PlansState, planId: string, replica: PlanReplica): void {
  const record = state.records[planId];
  if (!record) return;
  setOpaqueValue(state.replicas, planId, replica);
  delete state.loadFailures[planId];
  record.cachedVersion = replica.baseVersion;
  record.pendingOperationCount = replica.queue.length;
  if (replica.queue.length > 0) return;
  record.editedAt = null;
  record.refusalReason = null;
}

function removePlan(state: PlansState, planId: string): void {
  const record = state.records[planId];
  state.loadFailures[planId] = record ? getLossReason(record) : 'deleted';
  delete state.records[planId];
  delete state.replicas[planId];
  delete state.histories[planId];
}

function setSummary(state: PlansState, summary: PlanSummary): void {
  const record = (state.records[summary.id] ??= createPlanRecord(summary));
  // A plan deleted elsewhere stays listed for as long as it holds edits that exist only here.
  const strandsEdits =
    summary.deletedAt !== null &&
    record.summary.deletedAt === null &&
    record.pendingFields.deletedAt === undefined &&
    record.pendingOperationCount > 0;
  if (strandsEdits) record.refusalReason = getLossReason(record);
  // Only its owner can restore a plan, so a collaborator's device keeps nothing of it.
  else if (summary.deletedAt !== null && isPlanShared(record)) removePlan(state, summary.id);
  // Assigning field by field keeps the record's identity when nothing differs.
  else Object.assign(record.summary, summary);
}

const plansSlice = createSlice({
  name: 'plans',
  initialState: (): PlansState => initialState,
  reducers: {
    recordsLoaded(state, { payload: records }: PayloadAction<PlanRecord[]>) {
      for (const record of records) state.records[record.summary.id] = record;
    },
    summariesReceived(state, { payload: summaries }: PayloadAction<PlanSummary[]>) {
      for (const summary of summaries) setSummary(state, summary);
    },
    plansRemoved(state, { payload: planIds }: PayloadAction<string[]>) {
      for (const planId of planIds) removePlan(state, planId);
    },
    planCreated(state, { payload }: PayloadAction<{ summary: PlanSummary; replica: PlanReplica }>) {
      setSummary(state, payload.summary);
      setReplica(state, payload.summary.id, payload.replica);
    },
    replicaLoaded(state, { payload }: PlanAction<{ replica: PlanReplica }>) {
      setReplica(state, payload.planId, payload.replica);
    },
    replicaUnloaded(state, { payload }: PlanAction) {
      delete state.replicas[payload.planId];
      delete state.histories[payload.planId];
    },
    loadFailureChanged(state, { payload }: PlanAction<{ failure: LoadFailure | undefined }>) {
      state.loadFailures[payload.planId] = payload.failure;
    },
    editCommitted(
      state,
      { payload }: PlanAction<{ replica: PlanReplica; history: History; editedAt: string }>,
    ) {
      const record = state.records[payload.planId];
      if (record) record.editedAt = payload.editedAt;
      setReplica(state, payload.planId, payload.replica);
      setOpaqueValue<History>(state.histories, payload.planId, payload.history);
    },
    historyChanged(state, { payload }: PlanAction<{ history: History }>) {
      setOpaqueValue<History>(state.histories, payload.planId, payload.history);
    },
    syncResponseApplied(
      state,
      { payload }: PayloadAction<{ summary: PlanSummary; replica: PlanReplica; conflict: Conflict | null }>,
    ) {
      const { summary, replica, conflict } = payload;
      const record = (state.records[summary.id] ??= createPlanRecord(summary));
      setReplica(state, summary.id, replica);
      setSummary(state, summary);
      if (conflict) record.conflict = conflict;
    },
    conflictReviewed(state, { payload }: PlanAction) {
      const record = state.records[payload.planId];
      if (record) record.conflict = null;
    },
    refusalChanged(state, { payload }: PlanAction<{ reason: RefusalReason | null }>) {
      const record = state.records[payload.planId];
      if (record)
        record.refusalReason = payload.reason === 'deleted' ? getLossReason(record) : payload.reason;
    },
    editsDiscarded(state, { payload }: PlanAction<{ replica: PlanReplica }>) {
      setReplica(state, payload.planId, payload.replica);
      delete state.histories[payload.planId];
    },
    fieldsChanged(state, { payload }: PlanAction<{ fields: PendingFields }>) {
      const record = state.records[payload.planId];
      if (!record) return;
      Object.assign(record.pendingFields, payload.fields);
      // There is nothing to restore on a server that has not created the plan.
      if (record.summary.version === 0 && payload.fields.deletedAt === null)
        delete record.pendingFields.deletedAt;
    },
    /** The server answered a request for `fields`, with `summary` when it accepted them. */
    fieldsSettled(state, { payload }: PlanAction<{ fields: PendingFields; summary?: PlanSummary }>) {
      const pendingFields = state.records[payload.planId]?.pendingFields;
      if (!pendingFields) return;
      if (payload.summary) setSummary(state, payload.summary);
      if (pendingFields.name === payload.fields.name) delete pendingFields.name;
      if (pendingFields.deletedAt === payload.fields.deletedAt) delete pendingFields.deletedAt;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const plansReducer = plansSlice.reducer;
export const {
  conflictReviewed,
  editCommitted,
  editsDiscarded,
  fieldsChanged,
  fieldsSettled,
  historyChanged,
  loadFailureChanged,
  planCreated,
  plansRemoved,
  recordsLoaded,
  refusalChanged,
  replicaLoaded,
  replicaUnloaded,
  summariesReceived,
  syncResponseApplied,
} = plansSlice.actions;
