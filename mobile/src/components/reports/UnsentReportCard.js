import { translateRefusal } from '@mapire/domain/errors';
import { formatDateTime } from '@mapire/domain/formats';
import { getProblem, getSubcategory } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { useUnsentReportActions } from '../../hooks/useUnsentReportActions';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { ConfirmSheet } from '../ConfirmSheet';
import { FieldError } from '../Field';
import { TextButton } from '../TextButton';

const STAGE_BADGES = {
  unfinished: { icon: 'create-outline', tone: 'neutral' },
  queued: { icon: 'time-outline', tone: 'neutral' },
  confirming: { icon: 'paper-plane-outline', tone: 'info' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
};

function UnsentReportActions({ report }) {
  const { t } = useTranslation();
  const discardSheet = useDisclosure();
  const { editReport, discardReport, retryReport } = useUnsentReportActions(report);

  return (
    <View style={styles.actions}>
      <TextButton
        label={t('common.discard')}
        aria-label={t('reports.unsent.discardLabel')}
        color="textSecondary"
        onPress={discardSheet.open}
      />
      <TextButton
        label={t(report.stage === 'unfinished' ? 'reports.unsent.resume' : 'common.edit')}
        onPress={editReport}
      />
      {report.stage === 'refused' && <TextButton label={t('common.retry')} onPress={retryReport} />}
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t('reports.unsent.discardTitle')}
        message={t('reports.unsent.discardMessage')}
        confirmLabel={t('reports.unsent.discardConfirm')}
        onConfirm={discardReport}
      />
    </View>
  );
}

/** One entry of `useUnsentReports`. */
export function UnsentReportCard({ report }) {
  const { t } = useTranslation();
  const now = useNow();
  const { stage, values, savedAt, refusal } = report;
  const { icon, tone, label } = getProblem(values) ?? getSubcategory(values);
  const photoCount = values.photoNames.length;
  const details = [
    formatDateTime(savedAt, now),
    photoCount > 0 && t('reports.photoCount', { count: photoCount }),
  ];

  return (
    <Card>
      <CardHeader
        icon={icon}
        tone={tone}
        title={label}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={{ ...STAGE_BADGES[stage], label: t(`reports.unsent.badges.${stage}`) }}
      />
      {refusal ? (
        <FieldError message={translateRefusal(t, refusal)} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t(`reports.unsent.hints.${stage}`)}
        </AppText>
      )}
      {stage !== 'confirming' && <UnsentReportActions key={report.id} report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xl },
});
