import { createRenderingHandlers } from '@/dev/inMemoryApi/renderings';
import type { Tier } from '@/types/billing';
import type { JobRequest } from '@/types/jobs';
import type { Plan } from '@/types/plan';
import type { Rendering, RenderThread } from '@/types/rendering';

import { createTestServices, type TestServices } from './createTestServices';
import { createStudyPlan } from './renderEditor';

type RenderInput = Extract<JobRequest, { kind: 'render' }>['input'];

export interface StudioServices extends TestServices {
  thread: RenderThread;
  /** The input of every render job that was requested. */
  listRenderInputs(): RenderInput[];
}

/** An account with the plan "Maple Street" and a thread that holds `renderings`. */
export function createStudioServices(
  renderings: Rendering[] = [],
  { tier = 'plus', plan = createStudyPlan() }: { tier?: Tier; plan?: Plan } = {},
): StudioServices {
  const testServices = createTestServices({ tier });
  const { api, user } = testServices;
  const planId = api.addPlan(user.id, { name: 'Maple Street', content: plan });
  const thread = { id: 'thread', planId, planName: 'Maple Street', renderings, suggestions: ['Warmer'] };
  api.setHandlers(createRenderingHandlers([thread]));
  return {
    ...testServices,
    thread,
    listRenderInputs: () =>
      api.requests
        .filter(({ route }) => route === 'POST /ai/jobs')
        .map(({ body }) => (body as { input: RenderInput }).input),
  };
}
