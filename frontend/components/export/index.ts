export { EditedPlanPictures } from './EditedPlanPictures';
export { ExportSection } from './ExportSection';
export { PlanPictureUpload } from './PlanPictureUpload';
