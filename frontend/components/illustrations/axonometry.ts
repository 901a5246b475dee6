import { shadeColor } from '@/domain/colors';

/** An axis-aligned box in centimetres: x and y on the plan, z up. */
export interface Box {
  x: [number, number];
  y: [number, number];
  z: [number, number];
  color: string;
  topColor?: string;
}

export interface Face {
  points: string;
  color: string;
}

const YAW_RAD = (38 * Math.PI) / 180;
const PITCH_RAD = (40 * Math.PI) / 180;

function projectPoint([x, y, z]: number[]): string {
  const screenX = x * Math.cos(YAW_RAD) - y * Math.sin(YAW_RAD);
  const screenY =
    (x * Math.sin(YAW_RAD) + y * Math.cos(YAW_RAD)) * Math.sin(PITCH_RAD) - z * Math.cos(PITCH_RAD);
  return `${screenX.toFixed(1)},${screenY.toFixed(1)}`;
}

function createFace(color: string, ...corners: number[][]): Face {
  return { color, points: corners.map(projectPoint).join(' ') };
}

/** The three faces that a camera at large x and y sees, lit from above. */
export function projectBox({ x: [x1, x2], y: [y1, y2], z: [z1, z2], color, topColor }: Box): Face[] {
  return [
    createFace(shadeColor(color, -0.05), [x1, y2, z1], [x2, y2, z1], [x2, y2, z2], [x1, y2, z2]),
    createFace(shadeColor(color, -0.11), [x2, y1, z1], [x2, y2, z1], [x2, y2, z2], [x2, y1, z2]),
    createFace(topColor ?? color, [x1, y1, z2], [x2, y1, z2], [x2, y2, z2], [x1, y2, z2]),
  ];
}
