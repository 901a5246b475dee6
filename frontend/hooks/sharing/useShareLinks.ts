import { useIsOnline } from '@/hooks/sync';
import { useCreateLinkMutation, useGetLinksQuery, useRevokeLinkMutation } from '@/store/sharing';
import type { LinkMode, ShareLink } from '@/types/sharing';

export interface ShareLinks {
  /** `unsynced`: the server does not have the plan yet. */
  status: 'loading' | 'ready' | 'error' | 'offline' | 'unsynced';
  /** The active links, newest first. Offline they are the last known ones. */
  links: ShareLink[];
  isCreating: boolean;
  retry(): void;
  /** Both reject with the API's error. */
  createLink(mode: LinkMode): Promise<ShareLink>;
  revokeLink(token: string): Promise<void>;
}

export function useShareLinks(planId: string, isOnServer: boolean): ShareLinks {
  const isOnline = useIsOnline();
  const query = useGetLinksQuery(planId, { skip: !isOnline || !isOnServer, refetchOnMountOrArgChange: true });
  const [createLink, { isLoading: isCreating }] = useCreateLinkMutation();
  const [revokeLink] = useRevokeLinkMutation();

  function getStatus(): ShareLinks['status'] {
    if (!isOnline) return 'offline';
    if (!isOnServer) return 'unsynced';
    if (query.isError) return query.isFetching ? 'loading' : 'error';
    return query.data ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    links: query.data ?? [],
    isCreating,
    retry: () => void query.refetch(),
    createLink: (mode) => createLink({ planId, mode }).unwrap(),
    revokeLink: (token) => revokeLink(token).unwrap(),
  };
}
