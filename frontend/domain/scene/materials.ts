import { convertRgbToLrgb } from 'culori/fn';

import { toRgb } from '@/domain/colors/conversion';

import type { FloorPatternName, MaterialName } from './types';

/** Linear red, green, blue and alpha. */
export type LinearColor = readonly [number, number, number, number];

/** A mesh's vertices carry its colour. The rest of its look is here. */
export interface MaterialDescription {
  /** `occlusion` is painted shade, which a renderer with real indirect light leaves out. */
  kind: 'solid' | 'glass' | 'occlusion';
  roughness: number;
  pattern?: FloorPatternName;
  /** Faces inside a joint reach the surface along its seam, and must lose the depth test there. */
  hasBuriedFaces?: boolean;
  /** Shown only from inside the plan. */
  isCeiling?: boolean;
}

export const MATERIALS: Record<MaterialName, MaterialDescription> = {
  wall: { kind: 'solid', roughness: 1, hasBuriedFaces: true },
  wallTop: { kind: 'solid', roughness: 1 },
  trim: { kind: 'solid', roughness: 0.7 },
  glass: { kind: 'glass', roughness: 0 },
  ceiling: { kind: 'solid', roughness: 1, isCeiling: true },
  occlusion: { kind: 'occlusion', roughness: 1 },
  ceilingOcclusion: { kind: 'occlusion', roughness: 1, isCeiling: true },
  plain: { kind: 'solid', roughness: 0.8 },
  planks: { kind: 'solid', roughness: 0.6, pattern: 'planks' },
  herringbone: { kind: 'solid', roughness: 0.6, pattern: 'herringbone' },
  tiles: { kind: 'solid', roughness: 0.4, pattern: 'tiles' },
  carpet: { kind: 'solid', roughness: 1, pattern: 'carpet' },
  concrete: { kind: 'solid', roughness: 0.8, pattern: 'concrete' },
};

// A plan has few colours, and every face asks for one.
const linearColorsByHex = new Map<string, LinearColor>();

export function toLinearColor(hexColor: string): LinearColor {
  const cached = linearColorsByHex.get(hexColor);
  if (cached) return cached;
  const { r, g, b, alpha = 1 } = convertRgbToLrgb(toRgb(hexColor));
  const color = [r, g, b, alpha] as const;
  linearColorsByHex.set(hexColor, color);
  return color;
}

export const FIXED_COLORS = {
  wallTop: toLinearColor('#2A3547'),
  plinth: toLinearColor('#C9C7C4'),
  threshold: toLinearColor('#CDBFAA'),
  trim: toLinearColor('#FFFFFF'),
  doorLeaf: toLinearColor('#FAF8F4'),
  doorPanel: toLinearColor('#ECE8E1'),
  metal: toLinearColor('#454D59'),
  glass: toLinearColor('#B4D8F552'),
  ceiling: toLinearColor('#F7F5F1'),
};
