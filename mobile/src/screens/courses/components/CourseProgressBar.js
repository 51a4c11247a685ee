import { StepProgress } from '../../../components/StepProgress';

const MAX_STEP_COUNT = 12;

/** One segment per lesson. A long course shares segments, and fills the last only when complete. */
export function CourseProgressBar({ course, progress, ...colorProps }) {
  const lessonCount = course.lessons.length;
  const stepCount = Math.min(lessonCount, MAX_STEP_COUNT);
  return (
    <StepProgress
      stepCount={stepCount}
      completedCount={Math.floor((progress.completedCount * stepCount) / lessonCount)}
      {...colorProps}
    />
  );
}
