import type { PlanReplica } from '@/domain/sync';
import type { KeyValueStorage } from '@/services/types';

import type { PlanRecord } from '../plans/types';
import {
  createEmptyHead,
  getContentUpdate,
  getHeadKey,
  isRowLive,
  readReplica,
  type PlanHead,
} from './planRows';
import { getPlansPrefix } from './storageKeys';

/** One account's plans on the device. Calls for one plan must not overlap. Every method can reject. */
export interface PlanStorage {
  /** Reads every plan's record, and no content. Call it before any other method. */
  loadRecords(): Promise<PlanRecord[]>;
  loadReplica(planId: string): Promise<PlanReplica>;
  /** Releases the memory that remembers what is stored of the plan's content. */
  forgetReplica(planId: string): void;
  getPlanIds(): string[];
  isStored(record: PlanRecord, replica: PlanReplica | undefined): boolean;
  /** Atomic. Without `replica` the stored content stays as it is. */
  savePlan(record: PlanRecord, replica: PlanReplica | undefined): Promise<void>;
  removePlan(planId: string): Promise<void>;
}

interface StoredPlan {
  head: PlanHead;
  /** The content that `head` points to, while it is in memory. Saving writes only the difference from it. */
  replica?: PlanReplica;
}

function parseHead(key: string, json: string | null): PlanHead | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch (error) {
    console.warn(`Storage row ${key} is not JSON`, error);
    return null;
  }
}

export function createPlanStorage(storage: KeyValueStorage, userId: string): PlanStorage {
  const plansPrefix = getPlansPrefix(userId);
  const storedPlans = new Map<string, StoredPlan>();
  const keysByPlanId = new Map<string, Set<string>>();

  const getPlanPrefix = (planId: string): string => `${plansPrefix}${planId}/`;

  function getKeys(planId: string): Set<string> {
    const keys = keysByPlanId.get(planId) ?? new Set();
    keysByPlanId.set(planId, keys);
    return keys;
  }

  /** A failure only leaves garbage, which the next call or launch removes. */
  async function removeGarbage(planId: string): Promise<void> {
    const keys = getKeys(planId);
    const head = storedPlans.get(planId)?.head;
    const garbageKeys = [...keys].filter((key) => !head || !isRowLive(getPlanPrefix(planId), head, key));
    if (garbageKeys.length === 0) return;
    try {
      await storage.multiRemove(garbageKeys);
      for (const key of garbageKeys) keys.delete(key);
    } catch (error) {
      console.warn(`Removing unreferenced rows of plan ${planId} failed`, error);
    }
  }

  async function writeRow(planId: string, key: string, value: string): Promise<void> {
    getKeys(planId).add(key);
    await storage.setItem(key, value);
  }

  return {
    async loadRecords() {
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(plansPrefix)) getKeys(key.slice(plansPrefix.length).split('/')[0]).add(key);
      }
      const headKeys = new Map(
        [...keysByPlanId.keys()].map((planId) => [planId, getHeadKey(getPlanPrefix(planId))]),
      );
      const rows = new Map(headKeys.size > 0 ? await storage.multiGet([...headKeys.values()]) : []);
      for (const [planId, key] of headKeys) {
        const head = parseHead(key, rows.get(key) ?? null);
        if (head) storedPlans.set(planId, { head });
        await removeGarbage(planId);
      }
      return [...storedPlans.values()].map(({ head }) => head.record);
    },

    async loadReplica(planId) {
      const stored = storedPlans.get(planId);
      if (!stored) throw new Error(`Plan ${planId} is not stored`);
      stored.replica ??= await readReplica(storage, getPlanPrefix(planId), stored.head);
      return stored.replica;
    },

    forgetReplica(planId) {
      delete storedPlans.get(planId)?.replica;
    },

    getPlanIds: () => [...storedPlans.keys()],

    isStored(record, replica) {
      const stored = storedPlans.get(record.summary.id);
      if (stored?.head.record !== record) return false;
      return !replica || (stored.replica?.base === replica.base && stored.replica.queue === replica.queue);
    },

    async savePlan(record, replica) {
      const planId = record.summary.id;
      const planPrefix = getPlanPrefix(planId);
      const stored = storedPlans.get(planId) ?? { head: createEmptyHead(record) };
      const previousHead = { ...stored.head, record };
      const { head, rows } = replica
        ? getContentUpdate(planPrefix, previousHead, stored.replica, replica)
        : { head: previousHead, rows: [] };

      for (const [key, value] of rows) await writeRow(planId, key, value);
      await writeRow(planId, getHeadKey(planPrefix), JSON.stringify(head));
      storedPlans.set(planId, Object.assign(stored, { head }, replica && { replica }));
      const hasReleasedRows =
        head.base.start > previousHead.base.start || head.queue.start > previousHead.queue.start;
      if (hasReleasedRows) await removeGarbage(planId);
    },

    async removePlan(planId) {
      await storage.removeItem(getHeadKey(getPlanPrefix(planId)));
      storedPlans.delete(planId);
      await removeGarbage(planId);
    },
  };
}
