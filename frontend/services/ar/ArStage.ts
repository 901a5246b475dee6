import { Group, MathUtils, Vector3 } from 'three';

import {
  ArSession,
  DIMENSIONS,
  findLabelPoint,
  getBearingDeg,
  getDimensionLines,
  getFocalLength,
  getVerticalFieldOfViewDeg,
  RETICLE_RADIUS_POINTS,
  type Dimension,
  type Placement,
  type TrackingStatus,
} from '@/domain/ar';
import type { Point } from '@/domain/geometry';
import { METERS_PER_CM } from '@/domain/scene/units';
import type { ArPiece } from '@/types/ar';

import { Daylight, GlStage, GroundedPiece, type Frame, type ProductModel } from '../gl';
import { createFootprintMarker, createReticle, DimensionMarker } from './markers';

/** The centre of each dimension's label, if it is in view. */
export type LabelPoints = Partial<Record<Dimension, Point | null>>;

export interface ArFrameReport {
  status: TrackingStatus;
  labelPoints: LabelPoints;
}

const LINE_RADIUS_POINTS = 0.9;
const SHADOW_OPACITY = 0.24;

/** Draws an `ArSession`: the reticle, then the piece with its shadow and dimension lines. */
export class ArStage extends GlStage {
  private readonly session = new ArSession();
  private readonly daylight = new Daylight();
  /** Has the position and rotation of the piece, or of the reticle before placement. */
  private readonly anchor = new Group();
  private readonly reticle = createReticle();
  private readonly footprint = createFootprintMarker();
  private readonly piece = new GroundedPiece(SHADOW_OPACITY);
  private readonly dimensionMarkers = DIMENSIONS.map(() => new DimensionMarker());
  /** The placement for which the shadow map was drawn. */
  private litPlacement: Placement | null = null;

  constructor(private readonly onFrame: (report: ArFrameReport) => void) {
    super();
    this.anchor.add(this.piece, this.reticle, this.footprint);
    this.scene.add(this.daylight, this.anchor, ...this.dimensionMarkers);
  }

  /** Applies `change` and draws its effect. */
  updateSession<Result>(change: (session: ArSession) => Result): Result {
    this.requestFrame();
    return change(this.session);
  }

  /** Without a `model` the piece's footprint stands in for it. */
  setPiece(piece: ArPiece, model: ProductModel | null): void {
    this.piece.setModel(model, piece, piece.color);
    this.footprint.scale.set(piece.widthCm * METERS_PER_CM, 1, piece.depthCm * METERS_PER_CM);
    this.session.size = piece;
    this.litPlacement = null;
    this.requestFrame();
  }

  override prepareFrame({ width, height, elapsedSeconds }: Frame): boolean {
    const isMoving = this.session.advanceFrame({ width, height }, elapsedSeconds);
    this.updateCamera();
    this.updateAnchor();
    this.updateDaylight();
    this.onFrame({ status: this.session.getStatus(), labelPoints: this.updateDimensions() });
    return isMoving;
  }

  private updateCamera(): void {
    const { rotation, heightCm, screenSize } = this.session.pose;
    this.camera.position.y = heightCm * METERS_PER_CM;
    this.camera.quaternion.copy(rotation);
    this.camera.fov = getVerticalFieldOfViewDeg(screenSize);
    this.camera.updateProjectionMatrix();
  }

  private updateAnchor(): void {
    const isPlaced = this.session.placement !== null;
    const placement = this.session.placement ?? this.session.findAimedPlacement();
    const showsModel = isPlaced && this.piece.hasModel;
    this.anchor.visible = placement !== null;
    this.reticle.visible = !isPlaced;
    this.footprint.visible = !showsModel;
    this.piece.visible = showsModel;
    if (!placement) return;
    this.anchor.position.set(placement.x, 0, placement.y).multiplyScalar(METERS_PER_CM);
    this.anchor.rotation.y = -MathUtils.degToRad(placement.rotationDeg);
    this.reticle.scale.setScalar(RETICLE_RADIUS_POINTS * this.getCmPerPoint(placement) * METERS_PER_CM);
  }

  /** The room's real light is unknown, so the sun stands behind the user's shoulder. */
  private updateDaylight(): void {
    const { placement, size } = this.session;
    if (!placement || placement === this.litPlacement) return;
    this.litPlacement = placement;
    const center = new Vector3(0, size.heightCm / 2, -Math.hypot(placement.x, placement.y));
    const radiusCm = 0.6 * Math.hypot(size.widthCm, size.depthCm, size.heightCm);
    this.daylight.rotation.y = -MathUtils.degToRad(getBearingDeg(placement));
    this.daylight.fitToSphere(center.multiplyScalar(METERS_PER_CM), radiusCm * METERS_PER_CM);
  }

  private updateDimensions(): LabelPoints {
    const { placement, pose, size } = this.session;
    for (const marker of this.dimensionMarkers) marker.visible = placement !== null;
    if (!placement) return {};
    const lines = getDimensionLines(placement, size);
    const labelPoints: LabelPoints = {};
    DIMENSIONS.forEach((dimension, index) => {
      this.dimensionMarkers[index].setLine(
        lines[dimension],
        LINE_RADIUS_POINTS * this.getCmPerPoint(placement),
      );
      labelPoints[dimension] = findLabelPoint(pose, placement, lines[dimension]);
    });
    return labelPoints;
  }

  private getCmPerPoint(floorPoint: Point): number {
    const { heightCm, screenSize } = this.session.pose;
    return Math.hypot(floorPoint.x, floorPoint.y, heightCm) / getFocalLength(screenSize);
  }
}
