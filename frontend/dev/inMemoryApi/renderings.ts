import type { Rendering, RenderThread } from '@/types/rendering';

import { RouteError, type RouteHandlers } from './routing';

const VIEW = { camera: { x: 200, y: 150, z: 130, yaw: 0, pitch: 0, verticalFovDeg: 52 }, isCutaway: false };

export function createRendering(fields: Pick<Rendering, 'id'> & Partial<Rendering>): Rendering {
  return {
    title: 'Study',
    prompt: 'Sage walls',
    answer: { applied: [{ text: 'Sage walls', color: '#8FA88F' }], notes: [], unknownPhrases: [] },
    requestedView: VIEW,
    view: VIEW,
    colors: { wallColor: '#8FA88F', floor: {}, itemColors: {} },
    status: 'done',
    errorCode: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** The rendering routes over `threads`, which a test fills. Every picture has one byte of content. */
export function createRenderingHandlers(threads: RenderThread[]): RouteHandlers {
  const listThreads = (): RenderThread[] => threads.filter(({ renderings }) => renderings.length > 0);

  function requireThread(threadId: string): RenderThread {
    const thread = listThreads().find(({ id }) => id === threadId);
    if (!thread) throw new RouteError('not_found');
    return thread;
  }

  return {
    'GET /render-styles': () => [{ id: 'coastal', name: 'Coastal', description: 'Sea blue and driftwood' }],
    'GET /render-threads/{thread_id}': ({ pathId }) => requireThread(pathId),
    'DELETE /render-threads/{thread_id}': ({ pathId }) => void (requireThread(pathId).renderings = []),
    'GET /renderings': () =>
      listThreads().map(({ id: threadId, planId, planName, renderings }) => ({
        planId,
        planName,
        entries: renderings.map(({ id, title, status, createdAt }) => ({
          id,
          threadId,
          title,
          status,
          createdAt,
        })),
      })),
    'DELETE /renderings/{rendering_id}': ({ pathId }) => {
      for (const thread of threads) thread.renderings = thread.renderings.filter(({ id }) => id !== pathId);
    },
    'GET /renderings/{rendering_id}/image': () => new ArrayBuffer(1),
  };
}
