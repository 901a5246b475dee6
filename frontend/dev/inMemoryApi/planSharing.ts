import { randomUUID } from 'node:crypto';

import type { User } from '@/types/account';
import type { PlanSummary } from '@/types/plan';
import type { LinkMode, ShareLink } from '@/types/sharing';

import { createSyncResponse, type StoredPlan } from './planHistory';
import { createInMemorySockets, type InMemorySockets } from './planSockets';
import { RouteError, type RouteHandlers, type RouteRequest } from './routing';

/** How the owner of any shared plan appears to other people. */
export const SHARED_PLAN_OWNER = { displayName: 'Sam', hasFullCatalog: true };
export const OWN_PARTICIPANT_ID = 'self';

interface StoredLink extends ShareLink {
  planId: string;
  memberIds: Set<string>;
  isRevoked: boolean;
}

export interface InMemorySharing extends InMemorySockets {
  /** Returns the link's token. `memberIds` have joined through it. */
  addLink(planId: string, mode: LinkMode, memberIds?: string[]): string;
  /** Also refuses the plan's open sockets. */
  revokeLink(token: string): void;
}

interface PlanAccess {
  handlers: RouteHandlers;
  hasAccess(plan: StoredPlan, userId: string): boolean;
  /** Throws the API's refusal unless the user owns the plan or has joined it. */
  requireAccess(plan: StoredPlan, userId: string): void;
}

export function getSummaryFor({ ownerId, summary }: StoredPlan, userId: string | null): PlanSummary {
  return ownerId === userId ? summary : { ...summary, sharedBy: summary.sharedBy ?? SHARED_PLAN_OWNER };
}

export function createInMemorySharing(
  requireUser: (request: RouteRequest) => User,
  requirePlan: (planId: string) => StoredPlan,
): InMemorySharing & PlanAccess {
  const links: StoredLink[] = [];
  const getMemberLinks = (planId: string, userId: string): StoredLink[] =>
    links.filter((link) => link.planId === planId && link.memberIds.has(userId));

  const sockets = createInMemorySockets((planId, { accessToken }) => {
    const userId = accessToken
      ? requireUser({ accessToken, body: null, query: {}, pathId: planId }).id
      : null;
    const plan = getSummaryFor(requirePlan(planId), userId);
    return { type: 'state', plan, participantId: userId && OWN_PARTICIPANT_ID };
  });

  function insertLink(planId: string, mode: LinkMode, memberIds: string[] = []): StoredLink {
    const token = randomUUID();
    const link = {
      token,
      url: `http://localhost/s/${token}`,
      mode,
      createdAt: new Date().toISOString(),
      lastEditAt: null,
    };
    links.unshift({ ...link, planId, memberIds: new Set(memberIds), isRevoked: false });
    return links[0];
  }

  function requireLink(token: string): StoredLink {
    const link = links.find((candidate) => candidate.token === token);
    if (!link) throw new RouteError('link_not_found');
    if (link.isRevoked) throw new RouteError('link_revoked');
    return link;
  }

  function revokeLink(token: string): void {
    const link = requireLink(token);
    link.isRevoked = true;
    sockets.broadcast(link.planId, { type: 'refusal', code: 'link_revoked' });
  }

  function hasAccess({ ownerId, summary }: StoredPlan, userId: string): boolean {
    return ownerId === userId || getMemberLinks(summary.id, userId).some((link) => !link.isRevoked);
  }

  const handlers: RouteHandlers = {
    'GET /plans/{plan_id}/links': ({ pathId }) =>
      links.filter((link) => link.planId === pathId && !link.isRevoked),
    'POST /plans/{plan_id}/links': ({ pathId, body }) => insertLink(pathId, body.mode),
    'DELETE /links/{token}': ({ pathId }) => revokeLink(pathId),
    'GET /shared/{token}': ({ pathId, query }) => {
      const { planId, mode } = requireLink(pathId);
      const plan = requirePlan(planId);
      const { changes } = createSyncResponse(plan, Number(query.sinceVersion ?? 0), '');
      return { mode, units: 'metric', plan: getSummaryFor(plan, null), changes };
    },
    'POST /shared/{token}/join': (request) => {
      const { planId, memberIds } = requireLink(request.pathId);
      memberIds.add(requireUser(request).id);
      return getSummaryFor(requirePlan(planId), requireUser(request).id);
    },
    'DELETE /plans/{plan_id}/membership': (request) => {
      const userId = requireUser(request).id;
      for (const link of getMemberLinks(request.pathId, userId)) link.memberIds.delete(userId);
    },
  };

  return {
    ...sockets,
    handlers,
    hasAccess,
    requireAccess(plan, userId) {
      if (hasAccess(plan, userId)) return;
      throw new RouteError(
        getMemberLinks(plan.summary.id, userId).length > 0 ? 'link_revoked' : 'plan_not_found',
      );
    },
    addLink: (planId, mode, memberIds) => insertLink(planId, mode, memberIds).token,
    revokeLink,
  };
}
