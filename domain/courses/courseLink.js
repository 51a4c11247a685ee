/** Returns the deep link of the course's screen in the app. */
export function buildCourseLink(courseId) {
  return `/courses/${courseId}`;
}
