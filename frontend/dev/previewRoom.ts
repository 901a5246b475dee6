import { CanvasTexture, Color, Mesh, MeshBasicMaterial, PlaneGeometry, SRGBColorSpace } from 'three';

import { DEFAULT_PHONE_HEIGHT_CM, getCameraRotation, getVerticalFieldOfViewDeg } from '@/domain/ar';
import { METERS_PER_CM } from '@/domain/scene/units';
import { GlStage, type Frame } from '@/services/gl';
import type { DeviceAttitude } from '@/types/ar';

/** The room is square. Lengths in this file are metres. */
const ROOM_SIDE = 8;
const ROOM_HEIGHT = 3.2;
const PIXELS_PER_METER = 160;

type Context = CanvasRenderingContext2D;

function fillRectangle(
  context: Context,
  style: string | CanvasGradient,
  ...box: [number, number, number, number]
): void {
  context.fillStyle = style;
  context.fillRect(...box);
}

function createGradient(
  context: Context,
  line: [number, number, number, number],
  colors: string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(...line);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** A repeatable number from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
}

function paintFloor(context: Context): void {
  const [plankWidth, plankLength] = [0.16, 1.5];
  fillRectangle(context, '#8A6A48', 0, 0, ROOM_SIDE, ROOM_SIDE);
  for (let x = 0; x < ROOM_SIDE; x += plankWidth) {
    for (let y = -getNoise(x + 1) * plankLength; y < ROOM_SIDE; y += plankLength) {
      const color = `hsl(33 38% ${59 + 7 * getNoise(x * 7 + y)}%)`;
      fillRectangle(context, color, x, y, plankWidth - 0.003, plankLength - 0.004);
      for (let grain = 0; grain < 7; grain++)
        fillRectangle(context, '#6B451F14', x + plankWidth * getNoise(x + y + grain), y, 0.006, plankLength);
    }
  }
  const light = createGradient(context, [0, 0, 0, ROOM_SIDE / 2], ['#FFFFFF40', '#FFFFFF00', '#2B1A0A30']);
  fillRectangle(context, light, 0, 0, ROOM_SIDE, ROOM_SIDE);
}

function paintWall(context: Context, color: string): void {
  fillRectangle(context, color, 0, 0, ROOM_SIDE, ROOM_HEIGHT);
  const corners = createGradient(
    context,
    [0, 0, ROOM_SIDE, 0],
    ['#3A2E2030', ...Array(5).fill('#3A2E2000'), '#3A2E2030'],
  );
  fillRectangle(context, '#00000030', 0, ROOM_HEIGHT - 0.128, ROOM_SIDE, 0.128);
  fillRectangle(context, '#F6F4EF', 0, ROOM_HEIGHT - 0.12, ROOM_SIDE, 0.11);
  fillRectangle(context, corners, 0, 0, ROOM_SIDE, ROOM_HEIGHT);
}

function paintWindowWall(context: Context): void {
  const [left, top, width, height] = [2.5, 0.75, 1.9, 1.5];
  paintWall(context, '#E4DED3');
  fillRectangle(context, '#00000022', left - 0.09, top - 0.08, width + 0.18, height + 0.23);
  fillRectangle(context, '#FBFAF7', left - 0.08, top - 0.08, width + 0.16, height + 0.2);
  const view = createGradient(
    context,
    [0, top, 0, top + height],
    ['#BCD9F2', '#E6F0F6', '#EDF3EE', '#B5CBA4'],
  );
  fillRectangle(context, view, left, top, width, height);
  for (const x of [width / 3, (2 * width) / 3])
    fillRectangle(context, '#FBFAF7', left + x - 0.025, top, 0.05, height);
  fillRectangle(context, '#FBFAF7', left, top + 0.45, width, 0.04);
  fillRectangle(context, '#3B332B', 4.85, 1.15, 0.6, 0.8);
  fillRectangle(context, '#F6F1E7', 4.87, 1.17, 0.56, 0.76);
  fillRectangle(context, '#C9825A', 4.97, 1.29, 0.36, 0.32);
  fillRectangle(context, '#56696B', 4.97, 1.61, 0.36, 0.2);
}

function createSurface(height: number, paint: (context: Context) => void): Mesh {
  const canvas = document.createElement('canvas');
  canvas.width = ROOM_SIDE * PIXELS_PER_METER;
  canvas.height = height * PIXELS_PER_METER;
  const context = canvas.getContext('2d') as Context;
  context.scale(PIXELS_PER_METER, PIXELS_PER_METER);
  paint(context);
  const map = Object.assign(new CanvasTexture(canvas), { colorSpace: SRGBColorSpace, anisotropy: 4 });
  return new Mesh(new PlaneGeometry(ROOM_SIDE, height), new MeshBasicMaterial({ map }));
}

/** An empty room as a phone's camera would show it, held near the back wall at the default height. */
export class PreviewRoomStage extends GlStage {
  constructor() {
    super();
    this.camera.position.set(0, DEFAULT_PHONE_HEIGHT_CM * METERS_PER_CM, 2.2);
    this.scene.add(createSurface(ROOM_SIDE, paintFloor).rotateX(-Math.PI / 2));
    this.scene.background = new Color('#F1EEE8');
    for (let index = 0; index < 4; index++) {
      const paint = index === 0 ? paintWindowWall : (context: Context) => paintWall(context, '#D9D3C7');
      const wall = createSurface(ROOM_HEIGHT, paint).rotateY((index * Math.PI) / 2);
      this.scene.add(wall.translateZ(-ROOM_SIDE / 2).translateY(ROOM_HEIGHT / 2));
    }
  }

  setAttitude(attitude: DeviceAttitude): void {
    this.camera.quaternion.copy(getCameraRotation(attitude));
    this.requestFrame();
  }

  override prepareFrame(frame: Frame): boolean {
    this.camera.fov = getVerticalFieldOfViewDeg(frame);
    this.camera.updateProjectionMatrix();
    return false;
  }
}
