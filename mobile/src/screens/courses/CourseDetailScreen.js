import { buildCourseLink, getLessonNumber } from '@mapire/domain/courses';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { CertificateCard } from './components/CertificateCard';
import { CompletedCourseAction } from './components/CompletedCourseAction';
import { CourseLoader } from './components/CourseLoader';
import { CourseOverview } from './components/CourseOverview';
import { FreeEnrolmentAction, PaidEnrolmentAction } from './components/EnrolmentActions';
import { EnrolmentStatus } from './components/EnrolmentStatus';
import { LessonList } from './components/LessonList';
import { RefusedCourseWrites } from './components/RefusedCourseWrites';
import { useCourseProgress } from './hooks/useCourse';
import { useCoursePurchase } from './hooks/useCoursePurchase';

function CourseOffer({ header, course, onRefresh }) {
  const EnrolmentAction = course.isFree ? FreeEnrolmentAction : PaidEnrolmentAction;
  return (
    <Screen header={header} footer={<EnrolmentAction course={course} />}>
      <ScrollContent onRefresh={onRefresh}>
        <CourseOverview course={course} />
        <LessonList lessons={course.lessons} />
      </ScrollContent>
    </Screen>
  );
}

function EnrolledCourse({ header, course, enrolment, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useCourseProgress(course, enrolment);
  // Settles a saved purchase request whose reply was lost, since the checkout no longer opens.
  useCoursePurchase(course.id);
  const openLesson = useCallback(
    (lessonId) => navigation.navigate('Lesson', { courseId: course.id, lessonId }),
    [navigation, course.id],
  );

  function renderFooter() {
    if (enrolment.certificate || progress.isComplete)
      return <CompletedCourseAction course={course} enrolment={enrolment} progress={progress} />;
    const lessonId = progress.pendingLessons[0].id;
    const label =
      progress.completedCount === 0
        ? t('courses.start')
        : t('courses.continue', { number: getLessonNumber(course.lessons, lessonId) });
    return <Button icon="play" label={label} onPress={() => openLesson(lessonId)} />;
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <ScrollContent onRefresh={onRefresh}>
        <RefusedCourseWrites courseId={course.id} />
        <CourseOverview course={course}>
          {enrolment.certificate ? (
            <CertificateCard certificate={enrolment.certificate} />
          ) : (
            <EnrolmentStatus course={course} enrolment={enrolment} />
          )}
        </CourseOverview>
        <LessonList
          lessons={course.lessons}
          completedLessonIds={progress.completedLessonIds}
          onOpen={openLesson}
        />
      </ScrollContent>
    </Screen>
  );
}

export function CourseDetailScreen({ route }) {
  const { t } = useTranslation();
  useMarkReadWhileFocused(buildCourseLink(route.params.courseId));
  const header = <ScreenHeader title={t('courses.detailTitle')} />;
  return (
    <CourseLoader courseId={route.params.courseId} header={header}>
      {(props) =>
        props.enrolment ? (
          <EnrolledCourse {...props} header={header} />
        ) : (
          <CourseOffer {...props} header={header} />
        )
      }
    </CourseLoader>
  );
}
