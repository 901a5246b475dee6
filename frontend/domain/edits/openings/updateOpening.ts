import { commitEdit, getOppositeEnd, getOppositeSide, type EditResult } from '@/domain/plan';
import type { Opening, OpeningStyle, Plan, Units } from '@/types/plan';

import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { findOpeningViolation, getFreeIntervals, moveToNearestFreeOffset } from './openingFit';
import { getDefaultOpeningSize, OPENING_STYLES, type OpeningSize } from './openingSizes';

interface OpeningReference {
  openingId: string;
}

/** Commits `opening` exactly as given, or refuses it when it does not fit there. */
export function commitOpening(plan: Plan, opening: Opening): EditResult {
  const violation = findOpeningViolation(plan, opening);
  return violation ? refuseEdit(violation) : commitEdit(plan, createDraft({ openings: [opening] }));
}

/** The edge nearer to an obstacle stays, since that is the one a person measures from. A centred opening stays centred. */
function resizeOpening(plan: Plan, opening: Opening, size: OpeningSize): Opening {
  const growthCm = size.widthCm - opening.widthCm;
  if (growthCm === 0) return { ...opening, ...size };
  const centerCm = opening.offsetCm + opening.widthCm / 2;
  const free = getFreeIntervals(plan, plan.walls[opening.wallId], opening.id).find(
    ({ endCm }) => endCm >= centerCm,
  );
  const bias = free ? Math.sign(Math.round(centerCm - (free.startCm + free.endCm) / 2)) : 0;
  const resized = { ...opening, ...size, offsetCm: opening.offsetCm - (growthCm * (bias + 1)) / 2 };
  const fitted = moveToNearestFreeOffset(plan, resized);
  // It may shift to fit its own gap, but never jumps past a neighbour.
  return Math.abs(fitted.offsetCm - resized.offsetCm) <= Math.abs(growthCm) ? fitted : resized;
}

export function updateOpening(plan: Plan, parameters: OpeningReference & Partial<OpeningSize>): EditResult {
  const opening = plan.openings[parameters.openingId];
  if (!opening) return createUnchangedResult(plan);
  const { widthCm = opening.widthCm, heightCm = opening.heightCm, sillCm = opening.sillCm } = parameters;
  return commitOpening(plan, resizeOpening(plan, opening, { widthCm, heightCm, sillCm }));
}

/** Each size that is still the old style's default becomes the new style's default, where that fits. */
export function setOpeningStyle(
  plan: Plan,
  { openingId, style, units }: OpeningReference & { style: OpeningStyle; units: Units },
): EditResult {
  const opening = plan.openings[openingId];
  if (!opening || !OPENING_STYLES[opening.type].includes(style)) return createUnchangedResult(plan);
  const wallHeightCm = plan.walls[opening.wallId].heightCm;
  const oldDefaults = getDefaultOpeningSize(opening.type, opening.style, units, wallHeightCm);
  const newDefaults = getDefaultOpeningSize(opening.type, style, units, wallHeightCm);
  const { heightCm, sillCm } = oldDefaults.sillCm === newDefaults.sillCm ? opening : newDefaults;
  const restyled = { ...opening, style, heightCm, sillCm };
  const widthCm = opening.widthCm === oldDefaults.widthCm ? newDefaults.widthCm : opening.widthCm;
  const resized = resizeOpening(plan, restyled, { widthCm, heightCm, sillCm });
  return commitOpening(plan, findOpeningViolation(plan, resized) ? restyled : resized);
}

export function flipOpeningHinge(plan: Plan, { openingId }: OpeningReference): EditResult {
  const opening = plan.openings[openingId];
  if (!opening) return createUnchangedResult(plan);
  return commitEdit(
    plan,
    createDraft({ openings: [{ ...opening, hingeSide: getOppositeEnd(opening.hingeSide) }] }),
  );
}

export function flipOpeningSwing(plan: Plan, { openingId }: OpeningReference): EditResult {
  const opening = plan.openings[openingId];
  if (!opening) return createUnchangedResult(plan);
  const swingDirection = getOppositeSide(opening.swingDirection);
  return commitEdit(plan, createDraft({ openings: [{ ...opening, swingDirection }] }));
}

export function deleteOpening(plan: Plan, { openingId }: OpeningReference): EditResult {
  if (!plan.openings[openingId]) return createUnchangedResult(plan);
  return commitEdit(plan, createDraft({ deletedIds: [openingId] }));
}
