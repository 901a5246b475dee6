import type { Plan } from '@/types/plan';

import { createHouse } from './house';
import { createOffice } from './office';
import { createStudio } from './studio';
import { createTwoBedroomFlat } from './twoBedroomFlat';

export { createTwoBedroomFlat };

export interface PlanTemplate {
  id: 'studio' | 'twoBedroomFlat' | 'house' | 'office';
  name: string;
  description: string;
  createPlan(): Plan;
}

export const PLAN_TEMPLATES: readonly PlanTemplate[] = [
  {
    id: 'studio',
    name: 'Studio',
    description: 'One main room, kitchen and bathroom',
    createPlan: createStudio,
  },
  {
    id: 'twoBedroomFlat',
    name: 'Two-bedroom flat',
    description: 'Open-plan living with a balcony',
    createPlan: createTwoBedroomFlat,
  },
  { id: 'house', name: 'House', description: 'Bay window, fireplace and terrace', createPlan: createHouse },
  { id: 'office', name: 'Office', description: 'Open desks and a meeting room', createPlan: createOffice },
];
