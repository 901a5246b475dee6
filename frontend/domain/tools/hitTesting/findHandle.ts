import { getSelectionHandles, type SelectionHandle } from '@/domain/drawing';
import { getDistance, getMidpoint, type Point } from '@/domain/geometry';

import { findNearest } from '../snapping/snapTargets';
import type { ToolContext } from '../types';

const HANDLE_RADIUS_PX = 24;

/** The selection's handle under `point`. The middle half between two handles belongs to the body. */
export function findHandle({ plan, selection, scale }: ToolContext, point: Point): SelectionHandle | null {
  const handles = selection ? getSelectionHandles(plan, selection) : [];
  const handle = findNearest(handles, (other) => getDistance(other.point, point), HANDLE_RADIUS_PX / scale);
  if (!handle || handles.length !== 2) return handle;

  const center = getMidpoint(handles[0].point, handles[1].point);
  return getDistance(handle.point, point) < getDistance(center, point) ? handle : null;
}
