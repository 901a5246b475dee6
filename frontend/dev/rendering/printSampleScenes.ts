// Prints the scene input of every room of the templates and the sample flat, for backend/dev/render_samples.py.
// It reads the products from standard input, as a JSON list.
import { readFileSync } from 'node:fs';

import { applyChangeSet, createChangeSet, createPlanFromWalls } from '@/domain/plan';
import { createSceneInput, PHOTO_FOV_DEG, type SceneInput } from '@/domain/rendering/sceneInput';
import { listViewableRooms, suggestView } from '@/domain/rendering/suggestedView';
import { getPlanVolume } from '@/domain/scene';
import { DEFAULT_ORBIT_ANGLES, fitOrbit, getOrbitPose } from '@/domain/scene/orbit';
import { getWalkPose } from '@/domain/scene/walk';
import { PLAN_TEMPLATES } from '@/domain/templates';
import type { Product } from '@/types/catalog';
import type { ChangeSet, Plan } from '@/types/plan';

const EYE_HEIGHT_CM = 130;
const VIEW_AREA = { width: 1280, height: 720, top: 0, bottom: 0 };
const STANDARD_INPUT = 0;

const productList = JSON.parse(readFileSync(STANDARD_INPUT, 'utf8')) as Product[];
const products = new Map(productList.map((product) => [product.id, { product, symbols: {} }]));

function listScenes(planId: string, plan: Plan): [string, SceneInput][] {
  const roomScenes = listViewableRooms(plan).flatMap((room): [string, SceneInput][] => {
    const walker = suggestView(plan, room.id);
    if (!walker) return [];
    const { position, target } = getWalkPose(walker);
    const pose = {
      position: { ...position, heightCm: EYE_HEIGHT_CM },
      target: { ...target, heightCm: target.heightCm - position.heightCm + EYE_HEIGHT_CM },
      verticalFovDeg: PHOTO_FOV_DEG,
    };
    const roomName = (room.label ?? 'room').toLowerCase().replaceAll(' ', '-');
    return [[`${planId}.${roomName}`, createSceneInput(plan, products, pose, 'walk')]];
  });
  const orbitPose = getOrbitPose(fitOrbit(getPlanVolume(plan), DEFAULT_ORBIT_ANGLES, VIEW_AREA));
  return [...roomScenes, [`${planId}.orbit`, createSceneInput(plan, products, orbitPose, 'orbit')]];
}

const sampleFlat = JSON.parse(readFileSync(process.argv[2], 'utf8')) as Partial<ChangeSet>;
const scenes = [
  ...PLAN_TEMPLATES.flatMap(({ id, createPlan }) => listScenes(id, createPlan())),
  ...listScenes('sample', applyChangeSet(createPlanFromWalls([]), createChangeSet(sampleFlat))),
];
console.log(JSON.stringify(Object.fromEntries(scenes)));
