import { BackSide, Color, Float32BufferAttribute, Mesh, MeshBasicMaterial, SphereGeometry } from 'three';

const ZENITH = new Color('#8DBDF0');
const HORIZON = new Color('#EEF4F8');
const GROUND = new Color('#BFCBB4');

function getSkyColor(elevationSine: number): Color {
  const [color, ratio] = elevationSine > 0 ? [ZENITH, elevationSine * 2.2] : [GROUND, -elevationSine * 14];
  return HORIZON.clone().lerp(color, Math.min(1, ratio));
}

/** What the windows look out on: a sphere to centre on the camera, painted before everything else. */
export class Sky extends Mesh {
  constructor() {
    super(
      new SphereGeometry(1, 16, 32),
      new MeshBasicMaterial({ vertexColors: true, side: BackSide, depthTest: false, depthWrite: false }),
    );
    const position = this.geometry.getAttribute('position');
    const colors = Array.from({ length: position.count }, (_, index) =>
      getSkyColor(position.getY(index)).toArray(),
    );
    this.geometry.setAttribute('color', new Float32BufferAttribute(colors.flat(), 3));
    this.renderOrder = -10;
    this.frustumCulled = false;
  }
}
