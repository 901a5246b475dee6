import { createRoomPlan } from '@/domain/sync/testing/fixtures';
import type { Plan } from '@/types/plan';
import type { LinkMode } from '@/types/sharing';

import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

export interface SharedPlanServices extends TestServices {
  planId: string;
  token: string;
}

interface SharedPlanOptions extends TestServicesOptions {
  mode?: LinkMode;
  /** What the test's own account is to the plan. */
  role?: 'owner' | 'member' | 'stranger';
  content?: Plan;
}

/** Services with a live channel, and a plan that has one link. The account is on the free tier by default. */
export function createSharedPlanServices(options: SharedPlanOptions = {}): SharedPlanServices {
  const { mode = 'edit', role = 'member', content = createRoomPlan() } = options;
  const testServices = createTestServices({ tier: 'free', ...options });
  const { api, services, user } = testServices;
  const planId = api.addPlan(role === 'owner' ? user.id : 'other-account', {
    content,
    lastEditorName: 'Sam',
  });
  const token = api.addLink(planId, mode, role === 'member' ? [user.id] : []);
  return { ...testServices, services: { ...services, openSocket: api.openSocket }, planId, token };
}
