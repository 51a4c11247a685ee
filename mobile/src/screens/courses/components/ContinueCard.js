import { getLessonNumber } from '@mapire/domain/courses';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandBackground } from '../../../components/BrandBackground';
import { Touchable } from '../../../components/Touchable';
import { PlayBadge } from '../../../components/video/PlayBadge';
import { BRAND_COLORS, MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../../constants/theme';
import { useCourse, useCourseProgress } from '../hooks/useCourse';
import { CourseProgressBar } from './CourseProgressBar';

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALES.bar };

function PendingLessonCard({ course, enrolment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useCourseProgress(course, enrolment);
  const [lesson] = progress.pendingLessons;
  if (!lesson) return null;

  const position = t('courses.lessonPosition', {
    number: getLessonNumber(course.lessons, lesson.id),
    total: course.lessons.length,
  });
  return (
    <Touchable
      onPress={() => navigation.navigate('Lesson', { courseId: course.id, lessonId: lesson.id })}
    >
      <BrandBackground style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText {...TEXT_PROPS} variant="caption" color={BRAND_COLORS.textOnBrand}>
              {t('courses.continueTitle')}
            </AppText>
            <AppText {...TEXT_PROPS} variant="heading" color={BRAND_COLORS.white}>
              {course.title}
            </AppText>
            <AppText {...TEXT_PROPS} variant="caption" color={BRAND_COLORS.textOnBrand}>
              {`${position} · ${lesson.title}`}
            </AppText>
          </View>
          <PlayBadge size={SIZES.control} isHighlighted />
        </View>
        <CourseProgressBar
          course={course}
          progress={progress}
          color={BRAND_COLORS.gold}
          trackColor={BRAND_COLORS.surfaceOnBrand}
        />
      </BrandBackground>
    </Touchable>
  );
}

/** Opens the first pending lesson of `enrolment`. It renders nothing until the course is known. */
export function ContinueCard({ enrolment }) {
  const course = useCourse(enrolment.courseId).data;
  return course ? <PendingLessonCard course={course} enrolment={enrolment} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
