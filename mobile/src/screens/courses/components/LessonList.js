import { formatFileSize, formatPlaybackTime } from '@mapire/domain/media';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { RADII, SPACING } from '../../../constants/theme';
import { useStoreValue } from '../../../context/StoreContext';
import { useColors } from '../../../context/ThemeContext';
import { getPositionSeconds, playbackStore } from '../../../stores/playbackStore';

function LessonMarker({ number, isCompleted, isCurrent }) {
  const colors = useColors();
  const pendingColor = isCurrent ? colors.primary : colors.neutralTint;
  const backgroundColor = isCompleted ? colors.successTint : pendingColor;
  return (
    <View style={[styles.marker, { backgroundColor }]}>
      {isCompleted ? (
        <Icon name="checkmark" size="sm" color="success" />
      ) : (
        <AppText
          variant="label"
          color={isCurrent ? 'onPrimary' : 'neutral'}
          allowFontScaling={false}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const LessonRow = memo(function LessonRow({ lesson, number, isCompleted, isCurrent, onOpen }) {
  const { t } = useTranslation();
  const colors = useColors();
  const seconds = useStoreValue(playbackStore, (state) =>
    isCurrent || isCompleted ? 0 : getPositionSeconds(state, lesson.id),
  );
  const facts = [
    formatPlaybackTime(lesson.durationSeconds),
    !isCompleted && lesson.sizeBytes && formatFileSize(lesson.sizeBytes),
    isCompleted && t('courses.lesson.completed'),
    seconds > 0 && t('courses.lesson.position', { time: formatPlaybackTime(seconds) }),
  ];
  const trailing = onOpen ? (
    <Icon name={isCurrent ? 'play-circle' : 'play-circle-outline'} size="lg" color="primary" />
  ) : (
    <Icon name="lock-closed-outline" size="sm" color="textSecondary" />
  );

  return (
    <ListRow
      leading={<LessonMarker number={number} isCompleted={isCompleted} isCurrent={isCurrent} />}
      title={lesson.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={trailing}
      aria-selected={isCurrent}
      onPress={onOpen && (() => onOpen(lesson.id))}
      style={isCurrent && { backgroundColor: colors.primaryTint }}
    />
  );
});

/** The lessons in order. Without `onOpen(lessonId)` they are locked. */
export function LessonList({ lessons, completedLessonIds = [], currentLessonId, onOpen }) {
  const { t } = useTranslation();
  return (
    <Section title={t('courses.lessons')}>
      <RowGroup>
        {lessons.map((lesson, index) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            number={index + 1}
            isCompleted={completedLessonIds.includes(lesson.id)}
            isCurrent={lesson.id === currentLessonId}
            onOpen={onOpen}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
