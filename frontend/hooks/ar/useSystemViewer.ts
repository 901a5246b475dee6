import { Platform } from 'react-native';

import { createLinksRequest } from '@/domain/ar';
import { getErrorCode, getErrorMessage } from '@/services/http';
import { useCreateArLinksMutation } from '@/store/ar';
import { refreshBilling } from '@/store/billing';
import { useAppDispatch } from '@/store/hooks';
import type { ArPiece } from '@/types/ar';

import { useServices } from '../app/useServices';
import { useOpenPaywall } from '../billing';

const VIEWER_FAILURE_MESSAGE = 'Your phone’s AR viewer didn’t open. You can still use this preview.';

interface SystemViewer {
  isOpening: boolean;
  openViewer(piece: ArPiece): Promise<void>;
}

/** Hands a piece to Scene Viewer or Quick Look. `onFailure` gets a sentence for the user. */
export function useSystemViewer(onFailure: (message: string) => void): SystemViewer {
  const { linking } = useServices();
  const dispatch = useAppDispatch();
  const openPaywall = useOpenPaywall();
  const [createLinks, { isLoading }] = useCreateArLinksMutation();

  async function openViewer(piece: ArPiece): Promise<void> {
    const { data: links, error } = await createLinks(createLinksRequest(piece));
    if (links) {
      const url = Platform.OS === 'android' ? links.sceneViewerUrl : links.quickLookUrl;
      await linking.openUrl(url).catch(() => onFailure(VIEWER_FAILURE_MESSAGE));
    } else if (getErrorCode(error) === 'subscription_required') {
      // The subscription ended after this device last heard of it.
      await dispatch(refreshBilling());
      openPaywall('ar', () => void openViewer(piece));
    } else {
      onFailure(getErrorMessage(error));
    }
  }

  return { isOpening: isLoading, openViewer };
}
