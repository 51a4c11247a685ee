import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';

const APPEARANCES_BY_APPEAL_STATUS = {
  open: { icon: 'time-outline', tone: 'primary' },
  rejected: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** The admin's reason for the suspension, and what became of its appeal. */
export function SuspensionCard({ suspension: { note, appeal } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText>
        <AppText weight="bold">{t('auth.suspended.reason')}</AppText> {note}
      </AppText>
      {appeal && (
        <Banner
          {...APPEARANCES_BY_APPEAL_STATUS[appeal.status]}
          title={t(`auth.appeal.statuses.${appeal.status}`)}
          message={appeal.reply ?? t('auth.appeal.awaitingReply')}
        />
      )}
    </Card>
  );
}
