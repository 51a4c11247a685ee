import { translateRefusal } from '@mapire/domain/errors';
import { buildReportLink } from '@mapire/domain/reports';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PushPrompt } from '../../components/PushPrompt';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useColors } from '../../context/ThemeContext';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { useDeliveryStatus } from './hooks/useDeliveryStatus';

const STAGE_ILLUSTRATIONS = {
  sending: { icon: 'paper-plane-outline', tone: 'primary' },
  queued: { icon: 'time-outline', tone: 'primary' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
  sent: { icon: 'checkmark-circle', tone: 'success' },
};

export function ReportConfirmationScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useDependencies().device;
  const { stage, number, refusal } = useDeliveryStatus(reportId);
  const openTab = (screen) => navigation.popTo('Tabs', { screen });
  useMarkReadWhileFocused(buildReportLink(reportId));

  useEffect(() => {
    if (stage === 'sent') haptics.playSuccessFeedback();
  }, [haptics, stage]);

  const footer = (
    <>
      {stage === 'sent' ? (
        <Button
          label={t('reports.confirmation.viewReport')}
          onPress={() => navigation.replace('ReportDetail', { reportId })}
        />
      ) : (
        <Button label={t('reports.confirmation.viewReports')} onPress={() => openTab('Reports')} />
      )}
      <Button
        variant="plain"
        label={t('reports.confirmation.goHome')}
        onPress={() => openTab('Home')}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={footer}
      offlineMessage={t('reports.confirmation.offlineMessage')}
    >
      <ScrollContent>
        <EmptyState
          {...STAGE_ILLUSTRATIONS[stage]}
          title={t(`reports.confirmation.${stage}.title`)}
          message={
            refusal ? translateRefusal(t, refusal) : t(`reports.confirmation.${stage}.message`)
          }
        >
          {stage === 'sending' && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {stage === 'sent' && (
            <Card style={styles.numberCard}>
              <AppText variant="caption" color="textSecondary">
                {t('reports.confirmation.numberLabel')}
              </AppText>
              <AppText variant="display" isNumeric selectable>
                {number}
              </AppText>
            </Card>
          )}
        </EmptyState>
        {stage !== 'refused' && <PushPrompt message={t('reports.confirmation.pushPrompt')} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  numberCard: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.lg,
  },
});
