import { useRef, useState } from 'react';

import { findProduct } from '@/domain/items';
import {
  createViewScene,
  findCameraObstacle,
  getViewTitle,
  listAnswerNotes,
  OBSTACLE_MESSAGES,
} from '@/domain/rendering';
import { usePlanProducts } from '@/hooks/catalog';
import { useJobStarter } from '@/hooks/jobs';
import { getErrorMessage, type ApiError, type ApiErrorCode } from '@/services/http';
import type { Plan } from '@/types/plan';
import type { Answer, PictureView } from '@/types/rendering';

/** Why no picture was started. No credit was spent. */
export interface RenderRefusal {
  title: string;
  message: string;
  suggestions?: string[];
}

interface RenderRequest {
  isSending: boolean;
  refusal: RenderRefusal | null;
  /** Resolves to whether the job started. */
  sendPrompt(prompt: string, view: PictureView): Promise<boolean>;
  dismissRefusal(): void;
}

const NO_CHARGE_TEXT = 'No credit was used.';
const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  plan_not_found: 'This plan hasn’t finished syncing. Try again when it has.',
  plan_deleted: 'This plan was deleted.',
  link_revoked: 'This plan is no longer shared with you.',
  body_too_large: 'This plan is too large to render.',
};

const UNKNOWN_PRODUCT_WARNING: RenderRefusal = {
  title: 'Some furniture hasn’t loaded',
  message: 'It would show as plain boxes. Wait a moment, or send again to go ahead anyway.',
};

function describeRefusal(error: ApiError): RenderRefusal {
  if (error.code === 'nothing_to_render') {
    const { answer, suggestions } = error.body as { answer: Answer; suggestions: string[] };
    return {
      title: 'Nothing to change',
      message: [...listAnswerNotes(answer), NO_CHARGE_TEXT, 'Try one of these.'].join(' '),
      suggestions,
    };
  }
  const message = MESSAGES[error.code] ?? getErrorMessage(error);
  // With no response, the job may have started after all.
  return {
    title: 'The picture didn’t start',
    message: error.status ? `${message} ${NO_CHARGE_TEXT}` : message,
  };
}

/** Starts the render jobs of one thread, from the plan as it is now. */
export function useRenderRequest(threadId: string, planId: string, plan: Plan): RenderRequest {
  const products = usePlanProducts(plan);
  const { startJob } = useJobStarter();
  const [isSending, setIsSending] = useState(false);
  const [refusal, setRefusal] = useState<RenderRefusal | null>(null);
  // State is too late to stop the second tap of a double tap.
  const isSendingRef = useRef(false);

  function findLocalRefusal(view: PictureView): RenderRefusal | null {
    // The plan may have changed around the camera since it was set.
    const obstacle = findCameraObstacle(plan, view);
    if (obstacle) return { title: 'Move the camera first', message: OBSTACLE_MESSAGES[obstacle] };
    // A withdrawn product never loads, so this is a warning and not a block.
    const hasUnknownProduct = Object.values(plan.items).some((item) => !findProduct(item, products));
    return hasUnknownProduct && refusal !== UNKNOWN_PRODUCT_WARNING ? UNKNOWN_PRODUCT_WARNING : null;
  }

  async function sendPrompt(prompt: string, view: PictureView): Promise<boolean> {
    if (isSendingRef.current) return false;
    const localRefusal = findLocalRefusal(view);
    setRefusal(localRefusal);
    if (localRefusal) return false;

    const scene = createViewScene(plan, products, view);
    isSendingRef.current = true;
    setIsSending(true);
    const input = { threadId, planId, title: getViewTitle(plan, view), prompt, scene };
    const outcome = await startJob({ kind: 'render', input });
    isSendingRef.current = false;
    setIsSending(false);
    if (outcome.status === 'refused' && !outcome.isHandled) setRefusal(describeRefusal(outcome.error));
    return outcome.status === 'started';
  }

  return { isSending, refusal, sendPrompt, dismissRefusal: () => setRefusal(null) };
}
