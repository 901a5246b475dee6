export { PhotoCropStep, type CroppedPhoto } from './PhotoCropStep';
export { PhotoSourceStep } from './PhotoSourceStep';
export { PhotoStage } from './PhotoStage';
export { PhotoStepLayout } from './PhotoStepLayout';
