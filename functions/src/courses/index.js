export { completeLesson } from './completeLesson.js';
export { deleteCourse } from './deleteCourse.js';
export { enrolInCourse } from './enrolInCourse.js';
export { purchaseCourse } from './purchaseCourse.js';
export { saveCertificateUrl } from './saveCertificateUrl.js';
export { saveCourse } from './saveCourse.js';
