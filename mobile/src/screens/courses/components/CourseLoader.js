import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { LoadError } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { VideoScreenSkeleton } from '../../../components/video/VideoScreenSkeleton';
import { useCourse, useEnrolment } from '../hooks/useCourse';

function CourseNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="school-outline"
      title={t('courses.notFoundTitle')}
      message={t('courses.notFoundMessage')}
      action={{ label: t('courses.viewAll'), onPress: () => navigation.popTo('Courses') }}
    />
  );
}

/**
 * Renders the screen `children({ course, enrolment, onRefresh })`. Until both are known it is the
 * loading, error or not-found screen under `header`. `enrolment` is null when the user has none;
 * `requiresEnrolment` waits for one, since a saved null can predate an enrolment on another phone.
 */
export function CourseLoader({ courseId, header, requiresEnrolment = false, children }) {
  const courseQuery = useCourse(courseId);
  const enrolmentQuery = useEnrolment(courseId);
  const course = courseQuery.data;
  const enrolment = enrolmentQuery.data;
  const error = courseQuery.error ?? enrolmentQuery.error;
  const refetch = () => Promise.all([courseQuery.refetch(), enrolmentQuery.refetch()]);

  const isEnrolmentKnown = requiresEnrolment ? Boolean(enrolment) : enrolment !== undefined;
  if (course && isEnrolmentKnown) return children({ course, enrolment, onRefresh: refetch });

  function renderFallback() {
    if (course === null) return <CourseNotFound />;
    if (error) return <LoadError error={error} onRetry={refetch} />;
    return <VideoScreenSkeleton hasGutter />;
  }

  return <Screen header={header}>{renderFallback()}</Screen>;
}
