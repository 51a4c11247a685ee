/** Enrols `user` in a free course and completes its first `completedCount` lessons. */
export async function enrolUser(server, user, courseId, { completedCount = 0, now } = {}) {
  const { lessons } = await server.getDocument(`courses/${courseId}`);
  await server.call('enrolInCourse', user, { courseId }, { now });
  for (const { id: lessonId } of lessons.slice(0, completedCount))
    await server.call('completeLesson', user, { courseId, lessonId }, { now });
}
