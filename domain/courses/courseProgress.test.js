import { calculateCourseProgress, findNextLesson } from './courseProgress.js';

const LESSONS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const [FIRST, SECOND, THIRD] = LESSONS;

test('does not count a completed lesson that has left the course', () => {
  expect(calculateCourseProgress(LESSONS, ['first', 'second', 'removed'])).toEqual({
    completedCount: 2,
    pendingLessons: [THIRD],
    isComplete: false,
  });
});

test('the next lesson is the following one', () => {
  expect(findNextLesson(LESSONS, [THIRD], 'first')).toBe(SECOND);
});

test('after the last lesson, the next is the first that was skipped', () => {
  expect(findNextLesson(LESSONS, [FIRST, SECOND], 'third')).toBe(FIRST);
});
