import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { LIMITS } from '@/types/limits.generated';

/** A date short enough for a plan card. A date ahead of `nowMs`, from a slow device clock, is "Just now". */
export function formatEditDate(isoDate: string, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, isoDate);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(nowMs, isoDate);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(isoDate, isSameYear(isoDate, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Counts a started day as a whole one, so it is at least 1. */
export function getDaysUntilPurge(deletedAt: string, nowMs: number): number {
  return Math.max(1, LIMITS.deletedPlanRetentionDays - Math.max(0, differenceInDays(nowMs, deletedAt)));
}
