import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SPACING } from '../../../constants/theme';
import { useCourseProgress } from '../hooks/useCourse';
import { CourseProgressBar } from './CourseProgressBar';

export function EnrolmentStatus({ course, enrolment }) {
  const { t } = useTranslation();
  const progress = useCourseProgress(course, enrolment);
  if (enrolment.certificate) {
    const label = t('courses.certificate.ready');
    return <Badge label={label} tone="warning" icon="ribbon" style={styles.badge} />;
  }

  return (
    <View style={styles.progress}>
      <CourseProgressBar course={course} progress={progress} />
      <AppText variant="caption" weight="semibold" color="primary">
        {t('courses.progress', {
          completedCount: progress.completedCount,
          count: course.lessons.length,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  progress: { gap: SPACING.xs },
});
