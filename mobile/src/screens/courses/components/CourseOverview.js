import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconText } from '../../../components/IconText';
import { CoverImage } from '../../../components/video/CoverImage';
import { RADII, SPACING } from '../../../constants/theme';
import { formatCourseSummary } from '../courseLabels';

const COVER_ASPECT_RATIO = 2.2;

/** The cover, title, facts and description of a course. `children` follow the facts. */
export function CourseOverview({ course, children }) {
  const { t } = useTranslation();
  return (
    <>
      <CoverImage uri={course.coverUrl} icon="school-outline" style={styles.cover} />
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {course.title}
        </AppText>
        <View style={styles.facts}>
          <IconText icon="person-outline">{course.instructorName}</IconText>
          <IconText icon="time-outline">{formatCourseSummary(t, course)}</IconText>
          <IconText icon="ribbon-outline">{t('courses.includesCertificate')}</IconText>
        </View>
      </View>
      {children}
      <AppText>{course.description}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: RADII.sheet },
  heading: { gap: SPACING.sm },
  facts: { gap: SPACING.xs },
});
