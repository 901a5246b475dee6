import type { components } from '@/types/api.generated';

import type { AppThunk } from '../createStore';
import { uploadMedia } from '../media';

/** Sets the picture and the area that the plan's links show on their web page. Rejects with `ApiError`. */
export function uploadPlanPicture(
  planId: string,
  bytes: ArrayBuffer,
  floorAreaCm2: number,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const thumbnailKey = await dispatch(
      uploadMedia({ purpose: 'plan_picture', planId, bytes, isBackground: true }),
    );
    const data: components['schemas']['ThumbnailRequest'] = { thumbnailKey, floorAreaCm2 };
    await http.request({ method: 'PUT', url: `/plans/${planId}/thumbnail`, data, isBackground: true });
  };
}
