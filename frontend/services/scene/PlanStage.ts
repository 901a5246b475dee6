import { MeshBasicMaterial, Raycaster, Vector2 } from 'three';

import { toRadians, type Point } from '@/domain/geometry';
import { DEFAULT_WALL_HEIGHT_CM } from '@/domain/plan';
import {
  CameraController,
  createSelectionMeshes,
  getFocus,
  getPlanVolume,
  METERS_PER_CM,
  SLAB_DEPTH_CM,
  WallCuts,
  type CameraPose,
  type SpacePoint,
  type ViewArea,
  type ViewMode,
  type Walker,
} from '@/domain/scene';
import { getSelectionKey } from '@/domain/tools/hitTesting/findHits';
import type { Selection } from '@/domain/tools/types';
import { createShadowGround, Daylight, GlStage, type Frame, type ModelCache } from '@/services/gl';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { getBoundingSphere, toSceneVector } from './coordinates';
import { ItemLayer } from './ItemLayer';
import { MergedMesh } from './MergedMesh';
import { findSelection, intersectBox, intersectLevel } from './picking';
import { Sky } from './Sky';
import { StructureLayer } from './StructureLayer';

export interface StageContent {
  plan: Plan;
  products: ProductIndex;
  selection: Selection | null;
  selectionColor: string;
  area: ViewArea;
  mode: ViewMode;
  isMotionReduced: boolean;
}

/** The numbers of items that show as a box, by the reason for it. */
export interface ModelCounts {
  unknownCount: number;
  loadingCount: number;
  failedCount: number;
}

export interface StageListener {
  onModelCountsChange(counts: ModelCounts): void;
  onWalkerMove?(walker: Walker): void;
}

const MIN_NEAR_METERS = 0.08;
const NEAR_PER_HEIGHT = 0.05;
/** How far the ground and the shadows on it reach beyond the plan. */
const GROUND_MARGIN_METERS = 2.5;
/** The fill turns with the orbit, so the walls in view stay close to their swatches from every side. */
const FILL_OFFSET_DEG = 20;
const SELECTION_ENTITY = { type: 'room', id: '' } as const;

/** A plan in 3D: its layers, its light and its camera. */
export class PlanStage extends GlStage {
  private readonly cameraController: CameraController;
  private readonly wallCuts = new WallCuts();
  private readonly structure = new StructureLayer();
  private readonly items: ItemLayer;
  private readonly selectionOutline = new MergedMesh(new MeshBasicMaterial({ vertexColors: true }));
  private readonly daylight = new Daylight();
  private readonly ground = createShadowGround(2, 0.09);
  private readonly sky = new Sky();
  private readonly cameraListeners = new Set<(cameraController: CameraController) => void>();
  private shownPlan: Plan;
  private hasDrawnFrame = false;

  constructor(
    public content: StageContent,
    modelCache: ModelCache,
    private readonly listener: StageListener,
  ) {
    super();
    this.shownPlan = content.plan;
    this.cameraController = new CameraController(content.plan, content.area);
    this.items = new ItemLayer(modelCache, () => this.handleModelStatus());
    this.sky.visible = false;
    this.scene.add(this.sky, this.daylight, this.ground, this.structure, this.items, this.selectionOutline);
  }

  /** Nothing is built or loaded before the first call. */
  setContent(content: StageContent): void {
    const previous = this.content;
    const { plan, area, selection, mode } = content;
    const { cameraController } = this;
    this.content = content;

    cameraController.orbitController.isMotionReduced = content.isMotionReduced;
    if (plan !== previous.plan || area !== previous.area) cameraController.setLayout(plan, area);
    if (mode !== cameraController.mode) cameraController.setMode(mode);
    if (
      (selection && getSelectionKey(selection)) !==
      (previous.selection && getSelectionKey(previous.selection))
    ) {
      cameraController.orbitController.setFocus(getFocus(plan, selection));
    }

    const { center, radius } = getBoundingSphere(getPlanVolume(plan));
    this.daylight.fitToSphere(center, radius + GROUND_MARGIN_METERS / 2);
    this.ground.position.set(center.x, -SLAB_DEPTH_CM * METERS_PER_CM, center.z);
    this.ground.scale.setScalar(radius + GROUND_MARGIN_METERS);
    this.showPreview(null);
    this.handleModelStatus();
  }

  /** Shows the plan as it would be after a drag, or with `null` the plan itself. */
  showPreview(previewPlan: Plan | null): void {
    const { plan, products, selection, selectionColor } = this.content;
    this.shownPlan = previewPlan ?? plan;
    this.structure.setPlan(this.shownPlan);
    this.items.setPlan(this.shownPlan, products);
    const outlineMeshes = createSelectionMeshes(this.shownPlan, selection, selectionColor);
    this.selectionOutline.setParts(outlineMeshes.map((mesh) => ({ entity: SELECTION_ENTITY, mesh })));
    this.selectionOutline.visible = outlineMeshes.length > 0;
    this.daylight.invalidateShadows();
    this.requestFrame();
  }

  moveCamera(applyMove: (cameraController: CameraController) => void): void {
    applyMove(this.cameraController);
    this.notifyCameraListeners();
    this.requestFrame();
  }

  /** Calls `listener` now and whenever the camera may have moved. Returns a function that unsubscribes it. */
  subscribeToCamera(listener: (cameraController: CameraController) => void): () => void {
    this.cameraListeners.add(listener);
    listener(this.cameraController);
    return () => this.cameraListeners.delete(listener);
  }

  stopInertia(): void {
    this.cameraController.orbitController.stopInertia();
  }

  findSelectionAt(screenPoint: Point): Selection | null {
    const objects = [...this.items.getVisibleNodes(), ...this.structure.getSolidMeshes()];
    return findSelection(this.shownPlan, this.createRaycaster(screenPoint), objects);
  }

  /** Where `screenPoint` meets the item's box, so that a table can be grabbed between its legs. */
  findPointOnItem(screenPoint: Point, itemId: string): SpacePoint | null {
    const node = this.items.getVisibleNodes().find(({ item }) => item.id === itemId);
    return node ? intersectBox(this.createRaycaster(screenPoint), node) : null;
  }

  /** The plan point under `screenPoint` at `heightCm` above the floor. */
  findLevelPoint(screenPoint: Point, heightCm: number): Point | null {
    return intersectLevel(this.createRaycaster(screenPoint), heightCm);
  }

  getViewCenter(): Point {
    const { x, y } = this.cameraController.getPose().target;
    return { x, y };
  }

  retryModels(): void {
    this.items.retryModels();
    this.handleModelStatus();
  }

  releaseModels(): void {
    this.items.removeItems();
  }

  override prepareFrame({ elapsedSeconds }: Frame): boolean {
    const { plan, selection, mode, isMotionReduced } = this.content;
    const isCameraMoving = this.cameraController.advanceTime(elapsedSeconds);
    const pose = this.cameraController.getPose();
    this.applyPose(pose);
    this.notifyCameraListeners();
    this.setIndoors(
      mode === 'walk' &&
        pose.position.heightCm < Math.max(getPlanVolume(plan).heightCm, DEFAULT_WALL_HEIGHT_CM),
    );
    const { walker, orbitController } = this.cameraController;
    this.daylight.aimFill(orbitController.orbit.azimuthDeg + FILL_OFFSET_DEG);
    if (walker && mode === 'walk') this.listener.onWalkerMove?.(walker);

    const cutSeconds = isMotionReduced || !this.hasDrawnFrame ? Infinity : elapsedSeconds;
    const areWallsMoving = this.wallCuts.advanceTime(
      plan,
      mode === 'orbit' ? pose : null,
      selection,
      cutSeconds,
    );
    if (this.structure.applyCuts(this.wallCuts.heightsCm)) this.daylight.invalidateShadows();
    this.items.applyCuts(this.wallCuts.heightsCm, selection?.type === 'item' ? selection.itemId : null);
    this.hasDrawnFrame = true;
    return isCameraMoving || areWallsMoving;
  }

  private notifyCameraListeners(): void {
    this.cameraListeners.forEach((listener) => listener(this.cameraController));
  }

  private handleModelStatus(): void {
    this.listener.onModelCountsChange({
      unknownCount: this.items.countItems('unknown'),
      loadingCount: this.items.countItems('loading'),
      failedCount: this.items.countItems('failed'),
    });
    this.daylight.invalidateShadows();
    this.requestFrame();
  }

  private setIndoors(isIndoors: boolean): void {
    if (isIndoors === this.sky.visible) return;
    this.sky.visible = isIndoors;
    this.structure.setCeilingsShown(isIndoors);
    this.daylight.setIndoors(isIndoors);
  }

  private applyPose({ position, target, verticalFovDeg, lensShiftDeg = 0 }: CameraPose): void {
    const { camera } = this;
    const { width, height } = this.content.area;
    camera.position.copy(toSceneVector(position));
    camera.lookAt(toSceneVector(target));
    camera.rotateX(-toRadians(lensShiftDeg));
    camera.fov = verticalFovDeg;
    // The clipping planes hug the plan, because Android guarantees only 16 bits of depth.
    const { center, radius } = getBoundingSphere(getPlanVolume(this.content.plan));
    const distance = camera.position.distanceTo(center);
    const reach = radius + GROUND_MARGIN_METERS;
    camera.near = Math.max(MIN_NEAR_METERS, distance - reach, camera.position.y * NEAR_PER_HEIGHT);
    camera.far = distance + reach;
    const lensShift =
      (height / 2) * (Math.tan(toRadians(lensShiftDeg)) / Math.tan(toRadians(verticalFovDeg / 2)));
    camera.setViewOffset(width, height, 0, this.cameraController.viewShift - lensShift, width, height);
    this.sky.position.copy(camera.position);
  }

  private createRaycaster({ x, y }: Point): Raycaster {
    const { width, height } = this.content.area;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), this.camera);
    return raycaster;
  }
}
