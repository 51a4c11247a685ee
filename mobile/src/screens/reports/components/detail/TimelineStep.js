import { formatDateTime } from '@mapire/domain/formats';
import { getStepMarker, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';

/** One step of `buildReportTimeline`. `children` are its notes. */
export function TimelineStep({ step, isLast, now, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, progress, reachedAt, notes } = step;
  const { icon, color } = getStepMarker(step);
  const { label } = REPORT_STATUSES[status];

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <Icon name={icon} size="lg" color={color} />
        {!isLast && (
          <View
            style={[
              styles.connector,
              { backgroundColor: progress === 'completed' ? colors.primary : colors.border },
            ]}
          />
        )}
      </View>
      <View style={[styles.body, !isLast && styles.bodyAboveNext]}>
        <View style={styles.titleLine}>
          <AppText
            weight="semibold"
            color={progress === 'upcoming' ? 'textSecondary' : 'text'}
            aria-label={t(`reports.detail.stepLabels.${progress}`, { label })}
          >
            {label}
          </AppText>
          {reachedAt !== null && (
            <AppText variant="caption" color="textSecondary">
              {formatDateTime(reachedAt, now)}
            </AppText>
          )}
        </View>
        {progress === 'current' && notes.length === 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.explanation}>
            {t(`reports.detail.stepExplanations.${status}`)}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, borderRadius: 1 },
  body: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xxs },
  bodyAboveNext: { paddingBottom: SPACING.lg },
  explanation: { marginTop: -SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
