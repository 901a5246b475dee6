import type { Job } from '@/types/jobs';

import { RouteError, type RouteHandlers } from './routing';

export interface InMemoryJobs {
  /** A test adds a job here, or assigns to one to advance it. */
  byId: Map<string, Job>;
  acknowledgedIds: Set<string>;
}

export function createJob(fields: Pick<Job, 'id' | 'kind'> & Partial<Job>): Job {
  return {
    status: 'queued',
    stage: null,
    progress: 0,
    previewKey: null,
    result: null,
    errorCode: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** The job and media routes. Every media key has one byte of content. */
export function createInMemoryJobs(): { handlers: RouteHandlers; jobs: InMemoryJobs } {
  const jobs: InMemoryJobs = { byId: new Map(), acknowledgedIds: new Set() };
  let uploadCount = 0;

  function requireJob(jobId: string): Job {
    const job = jobs.byId.get(jobId);
    if (!job) throw new RouteError('job_not_found');
    return job;
  }

  const handlers: RouteHandlers = {
    'POST /ai/jobs': ({ body: { id, kind } }) => {
      if (!jobs.byId.has(id)) jobs.byId.set(id, createJob({ id, kind }));
      return requireJob(id);
    },
    'GET /ai/jobs': () => [...jobs.byId.values()].filter(({ id }) => !jobs.acknowledgedIds.has(id)),
    'GET /ai/jobs/{job_id}': ({ pathId }) => requireJob(pathId),
    'POST /ai/jobs/{job_id}/acknowledge': ({ pathId }) => void jobs.acknowledgedIds.add(pathId),
    'POST /media': () => {
      uploadCount += 1;
      const key = `upload-${uploadCount}`;
      return { key, uploadUrl: `http://localhost/uploads/${key}`, expiresAt: new Date().toISOString() };
    },
    'POST /media/{key}/complete': ({ pathId }) => ({ key: pathId, widthPx: 1200, heightPx: 900 }),
    'GET /media/{key}': () => new ArrayBuffer(1),
  };
  return { handlers, jobs };
}
