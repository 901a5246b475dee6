import { formatEditDate } from '@/domain/planList';
import type { PlanSummary } from '@/types/plan';
import type { Presence, ShareLink } from '@/types/sharing';

export const INACTIVE_LINK_TITLE = 'This link is no longer active';

export const LINK_NAMES = { view: 'View link', edit: 'Edit link' } as const;

/** A date for the middle of a sentence, where only a month keeps its capital. */
function formatDateInSentence(isoDate: string, nowMs: number): string {
  return formatEditDate(isoDate, nowMs).replace(/^\D/, (letter) => letter.toLowerCase());
}

export function describeLinkUse({ createdAt, lastEditAt }: ShareLink, nowMs: number): string {
  return lastEditAt
    ? `Last edit ${formatDateInSentence(lastEditAt, nowMs)}`
    : `Created ${formatDateInSentence(createdAt, nowMs)}`;
}

export function describeLastEdit(
  { lastEditorName, updatedAt }: Pick<PlanSummary, 'lastEditorName' | 'updatedAt'>,
  nowMs: number,
): string {
  const date = formatDateInSentence(updatedAt, nowMs);
  return lastEditorName ? `Edited ${date} by ${lastEditorName}` : `Edited ${date}`;
}

/** `null` when nobody else is in the plan. */
export function describePresence({ participants, viewerCount }: Presence): string | null {
  const [first, second] = participants.map(({ displayName }) => displayName);
  const otherCount = participants.length + viewerCount - 1;
  if (!first) {
    if (viewerCount === 0) return null;
    return viewerCount === 1 ? 'Someone is viewing' : `${viewerCount} people are viewing`;
  }
  if (otherCount === 0) return `${first} is here`;
  if (otherCount > 1) return `${first} and ${otherCount} others are here`;
  return `${first} and ${second ?? 'a viewer'} are here`;
}
