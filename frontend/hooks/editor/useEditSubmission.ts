import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getLimitMessage } from '@/domain/editor';
import { isChangeSetEmpty, type EditResult } from '@/domain/plan';
import { useServices } from '@/hooks/app/useServices';
import { getEditRefusalMessage, type PlanDocument } from '@/hooks/sync';
import type { EditOutcome } from '@/store/plans';
import type { Units } from '@/types/plan';

import type { EditSubmission } from './useEditor';

const MESSAGE_DURATION_MS = 4500;

/** Passes edits to the store. `messageText` says for a few seconds why one was refused or stopped short. */
export function useEditSubmission(
  planDocument: PlanDocument,
  units: Units,
): EditSubmission & { messageText: string | null } {
  const { haptics } = useServices();
  // An object, so that a repeated text restarts the timer.
  const [message, setMessage] = useState<{ text: string } | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  function showMessage(text: string): void {
    haptics.playWarning();
    setMessage({ text });
  }

  function reportOutcome(outcome: EditOutcome): void {
    if (outcome.status === 'refused') showMessage(getEditRefusalMessage(outcome.reason));
    else setMessage(null);
  }

  function tryEdit(result: EditResult): string | null {
    if (result.status === 'refused') return getLimitMessage(result.reason, units);
    const outcome = isChangeSetEmpty(result.changes) ? null : planDocument.applyEdit(result);
    if (outcome?.status === 'refused') return getEditRefusalMessage(outcome.reason);
    if (result.limitReason) showMessage(getLimitMessage(result.limitReason, units));
    else setMessage(null);
    return null;
  }

  function applyEdit(result: EditResult): boolean {
    const refusalText = tryEdit(result);
    if (refusalText) showMessage(refusalText);
    return refusalText === null;
  }

  return {
    messageText: message?.text ?? null,
    tryEdit,
    applyEdit,
    undo: () => reportOutcome(planDocument.undo()),
    redo: () => reportOutcome(planDocument.redo()),
  };
}
