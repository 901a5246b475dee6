export { PlanCanvas, type PlanCanvasHandle, type PlanCanvasProps } from './PlanCanvas';
