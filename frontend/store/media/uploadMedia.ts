import { ApiError, toApiError } from '@/services/http';
import type { UploadedImage, UploadRequest, UploadTarget } from '@/types/media';
import type { LocalPhoto } from '@/types/photo';

import type { AppThunk } from '../createStore';
import { selectUser } from '../session/sessionSlice';

const RETRY_DELAYS_MS = [500, 1500, 3000];

export interface MediaUpload extends Omit<UploadRequest, 'byteCount'> {
  bytes: ArrayBuffer;
  /** The user is not waiting for it. */
  isBackground?: boolean;
}

/** A rate limit outlasts every delay here. */
function isRetryable(error: ApiError): boolean {
  return error.isTransient && error.code !== 'cancelled' && error.code !== 'rate_limited';
}

/** Resolves to the stored image's key. Rejects with `ApiError` on a refusal, or when three retries have failed. */
export function uploadMedia({ bytes, isBackground, ...request }: MediaUpload): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { http, uploadBytes }) => {
    const userId = selectUser(getState())?.id;
    let target: UploadTarget | undefined;
    let isSent = false;

    /** Continues from the step that failed. */
    async function attemptUpload(): Promise<string> {
      // A retry must not upload one account's photo for whoever signed in meanwhile.
      if (selectUser(getState())?.id !== userId) throw new ApiError('cancelled');
      const data: UploadRequest = { ...request, byteCount: bytes.byteLength };
      target ??= await http.request<UploadTarget>({ method: 'POST', url: '/media', data, isBackground });
      if (!isSent) await uploadBytes(target.uploadUrl, bytes);
      isSent = true;
      const url = `/media/${target.key}/complete`;
      return (await http.request<UploadedImage>({ method: 'POST', url, isBackground })).key;
    }

    for (let retryCount = 0; ; retryCount++) {
      try {
        return await attemptUpload();
      } catch (error) {
        const apiError = toApiError(error);
        if (retryCount === RETRY_DELAYS_MS.length || !isRetryable(apiError)) throw apiError;
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[retryCount]));
      }
    }
  };
}

export function uploadPhoto({ uri }: LocalPhoto): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { photos }) => {
    const bytes = await photos.readPhoto(uri).catch(() => {
      throw new ApiError('not_an_image');
    });
    return dispatch(uploadMedia({ purpose: 'photo', bytes }));
  };
}
