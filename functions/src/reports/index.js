export { addReportComment } from './addReportComment.js';
export { attachReportPhoto } from './attachReportPhoto.js';
export { submitReport } from './submitReport.js';
export { updateReportStatus } from './updateReportStatus.js';
export { withdrawReport } from './withdrawReport.js';
