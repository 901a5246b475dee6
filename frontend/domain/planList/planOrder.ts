import type { PlanSummary } from '@/types/plan';

export type PlanSortOrder = 'lastEdited' | 'newest' | 'name';

type ListedPlan = Pick<PlanSummary, 'name' | 'createdAt' | 'updatedAt'>;

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARATORS: Record<PlanSortOrder, (a: ListedPlan, b: ListedPlan) => number> = {
  lastEdited: (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  newest: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  name: (a, b) => nameCollator.compare(a.name, b.name),
};

export function sortPlans<Item extends ListedPlan>(plans: readonly Item[], order: PlanSortOrder): Item[] {
  return [...plans].sort(COMPARATORS[order]);
}

/** Drops case, accents and apostrophes, which phone keyboards vary. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’‘]/g, '')
    .toLowerCase();
}

/** Keeps the plans whose name contains every word of `query`, in any order. */
export function filterPlansByName<Item extends ListedPlan>(plans: readonly Item[], query: string): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return plans.filter((plan) => {
    const name = normalizeSearchText(plan.name);
    return words.every((word) => name.includes(word));
  });
}
