import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { RefusedItemBanner } from '../../../../components/RefusedItemBanner';
import { UnsentReportCard } from '../../../../components/reports/UnsentReportCard';
import { Section } from '../../../../components/Section';
import { SPACING } from '../../../../constants/theme';
import { useResolution } from '../../hooks/useResolution';
import { LinkedReportRow } from './LinkedReportRow';

function ResolutionQuestion({ onAnswer }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {t('reports.resolution.question')}
        </AppText>
        <AppText color="textSecondary">{t('reports.resolution.hint')}</AppText>
      </View>
      <View style={styles.answers}>
        <Button
          variant="secondary"
          icon="thumbs-down-outline"
          label={t('reports.resolution.no')}
          onPress={() => onAnswer(false)}
          style={styles.answer}
        />
        <Button
          variant="secondary"
          icon="thumbs-up-outline"
          label={t('reports.resolution.yes')}
          onPress={() => onAnswer(true)}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

/** Asks whether a resolved report was really fixed, and then shows what came of the answer. */
export function Resolution({ report }) {
  const { t } = useTranslation();
  const { isFixed, refusedAnswers, unsentFollowUp, answer } = useResolution(report);

  if (report.followUp) return <LinkedReportRow report={report} linkField="followUp" />;
  if (unsentFollowUp) {
    return (
      <Section title={t('reports.resolution.followUpTitle')}>
        <UnsentReportCard report={unsentFollowUp} />
      </Section>
    );
  }
  return (
    <>
      {isFixed ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('reports.resolution.thanks')}
          message={t('reports.resolution.confirmed')}
          actions={[
            { label: t('reports.resolution.failedAgain'), onPress: () => answer.run(false) },
          ]}
        />
      ) : (
        <ResolutionQuestion onAnswer={answer.run} />
      )}
      <ErrorBanner error={answer.error} />
      {refusedAnswers.map((item) => (
        <RefusedItemBanner key={item.id} item={item} title={t('reports.resolution.refused')} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  answers: { flexDirection: 'row', gap: SPACING.md },
  answer: { flex: 1 },
});
