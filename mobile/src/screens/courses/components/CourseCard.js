import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueryContent } from '../../../components/QueryContent';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { CoverImage } from '../../../components/video/CoverImage';
import { RADII, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { formatCourseSummary } from '../courseLabels';
import { useCourse, useEnrolment } from '../hooks/useCourse';
import { CoursePrice } from './CoursePrice';
import { EnrolmentStatus } from './EnrolmentStatus';

const COVER_SIZE = 96;

/** A course's cover, title and length, with `children` under them. */
export function CourseCard({ course, onPress, children }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={onPress} style={[styles.card, hasLargeText && styles.cardWithoutCover]}>
      {!hasLargeText && (
        <CoverImage uri={course.coverUrl} icon="school-outline" style={styles.cover} />
      )}
      <View style={styles.content}>
        <View>
          <AppText variant="rowTitle">{course.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatCourseSummary(t, course)}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

export function CourseCardSkeletons({ count }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={COVER_SIZE} height={COVER_SIZE} />
          <View style={styles.content}>
            <SkeletonBlock width="85%" height={SPACING.lg} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="30%" height={SPACING.xl} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export const CatalogueCourseCard = memo(function CatalogueCourseCard({ course, usdToVes }) {
  const navigation = useNavigation();
  const enrolment = useEnrolment(course.id).data;
  const openCourse = () => navigation.navigate('CourseDetail', { courseId: course.id });
  return (
    <CourseCard course={course} onPress={openCourse}>
      {enrolment ? (
        <EnrolmentStatus course={course} enrolment={enrolment} />
      ) : (
        <CoursePrice course={course} usdToVes={usdToVes} />
      )}
    </CourseCard>
  );
});

export const EnrolledCourseCard = memo(function EnrolledCourseCard({ enrolment }) {
  const { courseId } = enrolment;
  const navigation = useNavigation();
  const openCourse = () => navigation.navigate('CourseDetail', { courseId });
  return (
    <QueryContent
      query={useCourse(courseId)}
      skeleton={<CourseCardSkeletons count={1} />}
      isCompact
    >
      {(course) =>
        course && (
          <CourseCard course={course} onPress={openCourse}>
            <EnrolmentStatus course={course} enrolment={enrolment} />
          </CourseCard>
        )
      }
    </QueryContent>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  cardWithoutCover: { paddingLeft: SPACING.lg },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADII.input },
  content: { flex: 1, gap: SPACING.sm },
});
