import { diffPlanRevisions, EMPTY_PLAN } from '@/domain/plan';
import { applyChangeSets, createReplica, type PlanReplica } from '@/domain/sync';
import type { KeyValueStorage } from '@/services/types';
import type { ChangeSet } from '@/types/plan';
import type { Operation } from '@/types/sync';

import type { PlanRecord } from '../plans/types';
import { createChunkRows, readChunkedValues } from './chunkedValues';

/** A new snapshot replaces the base log when it has this many entries, or its deltas outgrow the snapshot. */
const MAX_BASE_ENTRY_COUNT = 100;
const MIN_COMPACTED_DELTA_LENGTH = 64_000;

/** The live entries of an append-only log: indexes from `start` up to, but excluding, `end`. */
interface LogRange {
  start: number;
  end: number;
}

/** The pointer to a plan's rows. It is written last, so a row that it does not name is garbage. */
export interface PlanHead {
  record: PlanRecord;
  /** A snapshot, then one delta per server response. The lengths are in UTF-16 code units of JSON. */
  base: LogRange & { snapshotLength: number; deltaLength: number };
  /** One entry per queued operation. */
  queue: LogRange;
}

type LogName = 'base' | 'queue';
type Row = [key: string, value: string];

export function createEmptyHead(record: PlanRecord): PlanHead {
  return {
    record,
    base: { start: 0, end: 0, snapshotLength: 0, deltaLength: 0 },
    queue: { start: 0, end: 0 },
  };
}

export function getHeadKey(planPrefix: string): string {
  return `${planPrefix}head`;
}

function getEntryKey(planPrefix: string, log: LogName, index: number): string {
  return `${planPrefix}${log}/${index}`;
}

export function isRowLive(planPrefix: string, head: PlanHead, key: string): boolean {
  const [log, index] = key.slice(planPrefix.length).split('/');
  if (log !== 'base' && log !== 'queue') return true;
  return Number(index) >= head[log].start && Number(index) < head[log].end;
}

function getBaseUpdate(
  planPrefix: string,
  range: PlanHead['base'],
  stored: PlanReplica | undefined,
  replica: PlanReplica,
): { range: PlanHead['base']; rows: Row[] } {
  if (stored?.base === replica.base) return { range, rows: [] };
  const key = getEntryKey(planPrefix, 'base', range.end);
  const end = range.end + 1;

  if (stored && range.end - range.start < MAX_BASE_ENTRY_COUNT) {
    const delta = JSON.stringify(diffPlanRevisions(stored.base, replica.base));
    const deltaLength = range.deltaLength + delta.length;
    if (deltaLength <= Math.max(range.snapshotLength, MIN_COMPACTED_DELTA_LENGTH)) {
      return { range: { ...range, end, deltaLength }, rows: createChunkRows(key, delta) };
    }
  }
  const snapshot = JSON.stringify(diffPlanRevisions(EMPTY_PLAN, replica.base));
  return {
    range: { start: range.end, end, snapshotLength: snapshot.length, deltaLength: 0 },
    rows: createChunkRows(key, snapshot),
  };
}

/** Operations only leave a queue at its front and join it at its back, with ascending sequence numbers. */
function getQueueUpdate(
  planPrefix: string,
  range: LogRange,
  stored: PlanReplica | undefined,
  replica: PlanReplica,
): { range: LogRange; rows: Row[] } {
  const lastStoredSequenceNumber = stored?.queue.at(-1)?.sequenceNumber ?? 0;
  const appended = replica.queue.filter(({ sequenceNumber }) => sequenceNumber > lastStoredSequenceNumber);
  const end = range.end + appended.length;
  return {
    range: { start: end - replica.queue.length, end },
    rows: appended.flatMap((operation, offset) =>
      createChunkRows(getEntryKey(planPrefix, 'queue', range.end + offset), JSON.stringify(operation)),
    ),
  };
}

/** The rows to append, and the head to write after them, to bring `stored` up to `replica`. */
export function getContentUpdate(
  planPrefix: string,
  head: PlanHead,
  stored: PlanReplica | undefined,
  replica: PlanReplica,
): { head: PlanHead; rows: Row[] } {
  const base = getBaseUpdate(planPrefix, head.base, stored, replica);
  const queue = getQueueUpdate(planPrefix, head.queue, stored, replica);
  return { head: { ...head, base: base.range, queue: queue.range }, rows: [...base.rows, ...queue.rows] };
}

function readLog<Entry>(
  storage: KeyValueStorage,
  planPrefix: string,
  head: PlanHead,
  log: LogName,
): Promise<Entry[]> {
  const { start, end } = head[log];
  const keys = Array.from({ length: end - start }, (_, offset) =>
    getEntryKey(planPrefix, log, start + offset),
  );
  return readChunkedValues<Entry>(storage, keys);
}

export async function readReplica(
  storage: KeyValueStorage,
  planPrefix: string,
  head: PlanHead,
): Promise<PlanReplica> {
  const [changeSets, queue] = await Promise.all([
    readLog<ChangeSet>(storage, planPrefix, head, 'base'),
    readLog<Operation>(storage, planPrefix, head, 'queue'),
  ]);
  return createReplica(applyChangeSets(EMPTY_PLAN, changeSets), head.record.cachedVersion ?? 0, queue);
}
