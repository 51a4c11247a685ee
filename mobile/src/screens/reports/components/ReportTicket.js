import { formatShortReportArea, getProblem } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';

/** Names what was reported and where, and gives `report.number` once there is one. */
export function ReportTicket({ report, isSending }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, tone, label } = getProblem(report);

  return (
    <View style={styles.ticket}>
      <RowGroup>
        {report.number && (
          <View style={styles.number}>
            <AppText variant="caption" color="textSecondary">
              {t('reports.confirmation.numberLabel')}
            </AppText>
            <AppText variant="display" isNumeric selectable>
              {report.number}
            </AppText>
          </View>
        )}
        <ListRow
          icon={icon}
          tone={tone}
          title={label}
          subtitle={formatShortReportArea(report)}
          trailing={
            isSending && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            )
          }
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of EmptyState, so that the card lines up with the screen's gutter.
  ticket: { alignSelf: 'stretch', marginTop: SPACING.lg, marginHorizontal: -SPACING.lg },
  number: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
});
