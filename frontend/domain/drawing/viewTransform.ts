import { clampNumber, getBoundsCenter, type Bounds, type Point } from '@/domain/geometry';

/** `screen = plan * scale + offset`, where `scale` is in screen points per centimetre. */
export interface ViewTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** The height of the view that chrome or a sheet covers at each edge. */
export interface ViewInsets {
  top: number;
  bottom: number;
}

export const MIN_SCALE = 0.01;
export const MAX_SCALE = 8;
/** Shows about 7 m across a phone. */
export const DEFAULT_SCALE = 0.55;
const MIN_REVEAL_HEIGHT_PX = 130;

export function toPlanPoint(transform: ViewTransform, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - transform.offsetX) / transform.scale,
    y: (screenPoint.y - transform.offsetY) / transform.scale,
  };
}

export function toScreenPoint(transform: ViewTransform, planPoint: Point): Point {
  'worklet';
  return {
    x: planPoint.x * transform.scale + transform.offsetX,
    y: planPoint.y * transform.scale + transform.offsetY,
  };
}

/** Multiplies the scale by `factor`, within the zoom limits, and keeps `screenFocus` over the same plan point. */
export function zoomTransform(transform: ViewTransform, factor: number, screenFocus: Point): ViewTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, transform.scale * factor));
  const planFocus = toPlanPoint(transform, screenFocus);
  return {
    scale,
    offsetX: screenFocus.x - planFocus.x * scale,
    offsetY: screenFocus.y - planFocus.y * scale,
  };
}

export function getVisibleBounds(transform: ViewTransform, size: ViewSize): Bounds {
  const min = toPlanPoint(transform, { x: 0, y: 0 });
  const max = toPlanPoint(transform, { x: size.width, y: size.height });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** The screen rectangle inside `insets`, less `marginPx`. The margin takes at most a fifth of a dimension on each side. */
export function getContentArea(size: ViewSize, insets: ViewInsets, marginPx: number): Bounds {
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const marginX = Math.min(marginPx, size.width / 5);
  const marginY = Math.min(marginPx, height / 5);
  return {
    minX: marginX,
    minY: insets.top + marginY,
    maxX: size.width - marginX,
    maxY: insets.top + height - marginY,
  };
}

function getFitScale(bounds: Bounds, area: Bounds): number {
  return Math.min(
    (area.maxX - area.minX) / (bounds.maxX - bounds.minX),
    (area.maxY - area.minY) / (bounds.maxY - bounds.minY),
  );
}

/** Centres plan `bounds` in the screen rectangle `area`, as large as `maxScale` allows. */
export function getFitTransform(bounds: Bounds, area: Bounds, maxScale: number): ViewTransform {
  const scale = Math.min(maxScale, getFitScale(bounds, area));
  const planCenter = getBoundsCenter(bounds);
  const screenCenter = getBoundsCenter(area);
  return {
    scale,
    offsetX: screenCenter.x - planCenter.x * scale,
    offsetY: screenCenter.y - planCenter.y * scale,
  };
}

/** The offset nearest to `offset` from `minOffset` to `maxOffset`, or their midpoint if the range is inverted. */
function clampOffset(offset: number, minOffset: number, maxOffset: number): number {
  return minOffset > maxOffset ? (minOffset + maxOffset) / 2 : clampNumber(offset, minOffset, maxOffset);
}

/**
 * The least change of `transform` that brings plan `bounds` inside the screen rectangle `area`. In a very
 * short area they overflow it evenly, rather than shrink the plan until it cannot be read.
 */
export function getRevealTransform(transform: ViewTransform, bounds: Bounds, area: Bounds): ViewTransform {
  const zoomArea = { ...area, maxY: Math.max(area.maxY, area.minY + MIN_REVEAL_HEIGHT_PX) };
  const zoomFactor = getFitScale(bounds, zoomArea) / transform.scale;
  const { scale, offsetX, offsetY } =
    zoomFactor < 1
      ? zoomTransform(transform, zoomFactor, toScreenPoint(transform, getBoundsCenter(bounds)))
      : transform;
  return {
    scale,
    offsetX: clampOffset(offsetX, area.minX - bounds.minX * scale, area.maxX - bounds.maxX * scale),
    offsetY: clampOffset(offsetY, area.minY - bounds.minY * scale, area.maxY - bounds.maxY * scale),
  };
}
