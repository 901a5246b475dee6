import type { Job, PhotoPlanResult } from '@/types/jobs';

import { createJob } from '../inMemoryApi/jobs';

const WALL_LINES = [
  [100, 100, 510, 100],
  [510, 100, 820, 100],
  [820, 100, 820, 410],
  [820, 410, 510, 410],
  [510, 410, 100, 410],
  [100, 410, 100, 100],
  [510, 100, 510, 410],
];

/** Rooms of 400 × 300 and 300 × 300 cm inside, with a door between them and a window in the top wall. */
export const PHOTO_PLAN_RESULT: PhotoPlanResult = {
  kind: 'photo_plan',
  walls: WALL_LINES.map(([x1, y1, x2, y2]) => ({ x1, y1, x2, y2, thicknessCm: 10 })),
  openings: [
    { type: 'door', x: 510, y: 200, widthCm: 80 },
    { type: 'window', x: 300, y: 100, widthCm: 140 },
  ],
  tracing: { key: 'tracing-key', widthCm: 1000, heightCm: 500 },
};

export function createFinishedImport(id: string): Job {
  return createJob({ id, kind: 'photo_plan', status: 'done', progress: 1, result: PHOTO_PLAN_RESULT });
}
