import type { PlanEditor } from '@/types/sync';

import type { ChangeAction, ChangeSubject, Conflict } from './conflict';

const ACTION_ORDER: readonly ChangeAction[] = [
  'added',
  'moved',
  'turned',
  'resized',
  'repainted',
  'renamed',
  'changed',
  'removed',
];

function joinPhrases(phrases: readonly string[]): string {
  if (phrases.length <= 1) return phrases.join('');
  const hasNestedList = phrases.some((phrase) => phrase.includes(' and '));
  return `${phrases.slice(0, -1).join(', ')}${hasNestedList ? ',' : ''} and ${phrases.at(-1)}`;
}

function describeEditors(editors: readonly PlanEditor[]): string {
  const names = editors.filter((editor) => !editor.isCaller).map((editor) => editor.displayName);
  const hasCaller = editors.some((editor) => editor.isCaller);
  if (names.length === 0) return hasCaller ? 'On another device, you' : 'Someone else';
  return joinPhrases(hasCaller ? [...names, 'you (on another device)'] : names);
}

function describeCount(subject: ChangeSubject, count: number): string {
  if (count > 1) return `${count} ${subject}s`;
  return subject === 'item' ? 'an item' : `a ${subject}`;
}

function describeChanges(changeCounts: Conflict['changeCounts']): string {
  const phrases = ACTION_ORDER.flatMap((action) => {
    const subjects = changeCounts
      .filter((changeCount) => changeCount.action === action)
      .map(({ subject, count }) => describeCount(subject, count));
    return subjects.length > 0 ? [`${action} ${joinPhrases(subjects)}`] : [];
  });
  return phrases.length > 0 ? joinPhrases(phrases) : 'edited this plan';
}

function describeOutcome({ lostLocalCount, lostRemoteCount }: Conflict): string {
  const sentences = [];
  if (lostLocalCount > 0) {
    sentences.push(
      `That replaced ${lostLocalCount === 1 ? 'one change' : `${lostLocalCount} changes`} made here.`,
    );
  }
  if (lostRemoteCount > 0) {
    sentences.push(
      `Edits made here replaced ${lostRemoteCount === 1 ? 'one' : lostRemoteCount} of those changes.`,
    );
  }
  return sentences.length > 0 ? sentences.join(' ') : 'The changes made here were kept too.';
}

/** Says in the user's words what changed, by whom, and what the merge kept. */
export function describeConflict(conflict: Conflict): string {
  return `${describeEditors(conflict.editors)} ${describeChanges(conflict.changeCounts)}. ${describeOutcome(conflict)}`;
}
