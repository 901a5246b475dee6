import type { Point } from '@/domain/geometry';
import type { Opening, Wall } from '@/types/plan';

import { SLIDING_PANEL_RATIO } from './doorSymbol';
import { getOpeningFrame, type OpeningFrame } from './openingFrame';
import { formatPolygon } from './path';
import { fillPath, LAYERS, type Shape, type ShapeColor } from './shape';

const MAX_SILL_LINE_CM = 1.8;
const MAX_PANE_THICKNESS_CM = 4;
const MAX_MULLION_WIDTH_CM = 6;
const MAX_GLAZED_BAY_CM = 120;

function fillRings(rings: Point[][], layer: number, color: ShapeColor): Shape {
  return fillPath(rings.map((ring) => formatPolygon(ring)).join(''), layer, color);
}

function getMullionWidthCm(frame: OpeningFrame): number {
  return Math.min(MAX_MULLION_WIDTH_CM, frame.widthCm / 8);
}

export function getGlazedBayCount(widthCm: number): number {
  return Math.ceil(widthCm / MAX_GLAZED_BAY_CM);
}

/** Glass from floor to ceiling has no sill: only a band of glazing between posts. */
function drawFullHeightWindow(frame: OpeningFrame, frameColor: ShapeColor): Shape[] {
  const { widthCm, halfThicknessCm, toRectangle } = frame;
  const postCm = getMullionWidthCm(frame);
  const bayCount = getGlazedBayCount(widthCm);
  const halfGlassCm = Math.min(MAX_PANE_THICKNESS_CM, halfThicknessCm * 0.6);
  const halfPostDepthCm = Math.min(halfThicknessCm, halfGlassCm * 1.7);
  const posts: Point[][] = [];
  const panes: Point[][] = [];
  for (let index = 0; index <= bayCount; index++) {
    const pitchCm = (widthCm - postCm) / bayCount;
    const alongCm = index * pitchCm;
    posts.push(toRectangle(alongCm, alongCm + postCm, -halfPostDepthCm, halfPostDepthCm));
    if (index < bayCount)
      panes.push(toRectangle(alongCm + postCm, alongCm + pitchCm, -halfGlassCm, halfGlassCm));
  }
  return [fillRings(posts, LAYERS.wall, frameColor), fillRings(panes, LAYERS.symbol, 'glazing')];
}

function getPaneRings(frame: OpeningFrame, opening: Opening): Point[][] {
  const { widthCm, halfThicknessCm, toRectangle } = frame;
  const paneCm = Math.min(MAX_PANE_THICKNESS_CM, halfThicknessCm * 0.5);
  if (opening.style === 'sliding') {
    const sashCm = widthCm * SLIDING_PANEL_RATIO;
    const trackCm = paneCm * 0.15;
    return [
      toRectangle(0, sashCm, -trackCm - paneCm, -trackCm),
      toRectangle(widthCm - sashCm, widthCm, trackCm, trackCm + paneCm),
    ];
  }
  if (opening.style === 'double') {
    const sashCm = (widthCm - getMullionWidthCm(frame)) / 2;
    return [
      toRectangle(0, sashCm, -paneCm / 2, paneCm / 2),
      toRectangle(widthCm - sashCm, widthCm, -paneCm / 2, paneCm / 2),
    ];
  }
  return [toRectangle(0, widthCm, -paneCm / 2, paneCm / 2)];
}

export function drawWindowSymbol(wall: Wall, opening: Opening, frameColor: ShapeColor): Shape[] {
  const frame = getOpeningFrame(wall, opening);
  if (opening.style === 'fullHeight') return drawFullHeightWindow(frame, frameColor);

  const { widthCm, halfThicknessCm, toRectangle } = frame;
  const innerCm = halfThicknessCm - Math.min(MAX_SILL_LINE_CM, halfThicknessCm * 0.25);
  const frameRings = [
    toRectangle(0, widthCm, -halfThicknessCm, -innerCm),
    toRectangle(0, widthCm, innerCm, halfThicknessCm),
  ];
  if (opening.style === 'double') {
    const mullionCm = getMullionWidthCm(frame);
    frameRings.push(toRectangle((widthCm - mullionCm) / 2, (widthCm + mullionCm) / 2, -innerCm, innerCm));
  }
  return [
    fillRings([toRectangle(0, widthCm, -innerCm, innerCm)], LAYERS.infill, 'windowFill'),
    fillRings(frameRings, LAYERS.wall, frameColor),
    fillRings(getPaneRings(frame, opening), LAYERS.symbol, 'glazing'),
  ];
}
