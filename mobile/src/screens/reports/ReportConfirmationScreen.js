import { translateRefusal } from '@mapire/domain/errors';
import { buildReportLink } from '@mapire/domain/reports';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PushPrompt } from '../../components/PushPrompt';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDependencies } from '../../context/DependenciesContext';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { ReportTicket } from './components/ReportTicket';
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
  const { haptics } = useDependencies().device;
  const { stage, report, refusal } = useDeliveryStatus(reportId);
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
          message={t(`reports.confirmation.${stage}.message`, {
            reason: refusal && translateRefusal(t, refusal),
          })}
        >
          {report && <ReportTicket report={report} isSending={stage === 'sending'} />}
        </EmptyState>
        {stage !== 'refused' && <PushPrompt message={t('reports.pushPrompt')} />}
      </ScrollContent>
    </Screen>
  );
}
