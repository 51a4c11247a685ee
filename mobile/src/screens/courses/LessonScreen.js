import { findNextLesson, getLessonNumber } from '@mapire/domain/courses';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { CertificateCard } from './components/CertificateCard';
import { CompletedCourseAction } from './components/CompletedCourseAction';
import { CourseLoader } from './components/CourseLoader';
import { EnrolmentStatus } from './components/EnrolmentStatus';
import { LessonList } from './components/LessonList';
import { LessonVideo } from './components/LessonVideo';
import { RefusedCourseWrites } from './components/RefusedCourseWrites';
import { useCourseProgress } from './hooks/useCourse';
import { useLessonCompletion } from './hooks/useLessonCompletion';

function LessonHeading({ lessons, lesson, isCompleted }) {
  const { t } = useTranslation();
  const number = getLessonNumber(lessons, lesson.id);
  return (
    <View style={styles.heading}>
      <View style={styles.position}>
        <AppText variant="caption" color="textSecondary">
          {t('courses.lessonPosition', { number, total: lessons.length })}
        </AppText>
        {isCompleted && (
          <Badge label={t('courses.lesson.completed')} tone="success" icon="checkmark-circle" />
        )}
      </View>
      <AppText variant="heading" role="heading">
        {lesson.title}
      </AppText>
    </View>
  );
}

function LessonContent({ course, enrolment, lessonId }) {
  const { lessons } = course;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useCourseProgress(course, enrolment);
  const completion = useLessonCompletion(course.id);
  const openLesson = useCallback((id) => navigation.setParams({ lessonId: id }), [navigation]);
  // Staff can remove the lesson while it is open.
  const lesson = lessons.find(({ id }) => id === lessonId) ?? lessons[0];
  const isCompleted = progress.completedLessonIds.includes(lesson.id);

  function completeLesson() {
    if (!isCompleted) completion.run(lesson.id);
  }

  function renderFooter() {
    if (progress.isComplete)
      return <CompletedCourseAction course={course} enrolment={enrolment} progress={progress} />;
    if (isCompleted) {
      const nextLesson = findNextLesson(lessons, progress.pendingLessons, lesson.id);
      return (
        <Button
          icon="play-skip-forward"
          label={t('courses.lesson.next')}
          onPress={() => openLesson(nextLesson.id)}
        />
      );
    }
    return (
      <>
        <ErrorBanner error={completion.error} />
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('courses.lesson.markCompleted')}
          onPress={completeLesson}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={course.title} />}
      footer={renderFooter()}
      offlineMessage={t('courses.lesson.offlineMessage')}
    >
      <LessonVideo course={course} lesson={lesson} onEnd={completeLesson} />
      <ScrollContent key={lesson.id}>
        <LessonHeading lessons={lessons} lesson={lesson} isCompleted={isCompleted} />
        <RefusedCourseWrites courseId={course.id} />
        {enrolment.certificate ? (
          <CertificateCard certificate={enrolment.certificate} />
        ) : (
          <EnrolmentStatus course={course} enrolment={enrolment} />
        )}
        <LessonList
          lessons={lessons}
          completedLessonIds={progress.completedLessonIds}
          currentLessonId={lesson.id}
          onOpen={openLesson}
        />
      </ScrollContent>
    </Screen>
  );
}

export function LessonScreen({ route }) {
  const { courseId, lessonId } = route.params;
  const { t } = useTranslation();
  return (
    <CourseLoader
      courseId={courseId}
      header={<ScreenHeader title={t('courses.detailTitle')} />}
      requiresEnrolment
    >
      {({ course, enrolment }) => (
        <LessonContent course={course} enrolment={enrolment} lessonId={lessonId} />
      )}
    </CourseLoader>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm },
  // As tall as the badge, so that completing the lesson moves nothing.
  position: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
