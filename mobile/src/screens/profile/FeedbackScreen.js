import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useQueuedItems } from '../../context/UserContext';
import { FeedbackFields } from './components/FeedbackFields';
import { RefusedWrites } from './components/RefusedWrites';
import { useFeedbackForm } from './hooks/useFeedbackForm';

function Confirmation({ isQueued }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isQueued ? 'time-outline' : 'checkmark-circle'}
      tone={isQueued ? 'primary' : 'success'}
      title={t('profile.feedback.thanks')}
      message={t(isQueued ? 'profile.feedback.queued' : 'profile.feedback.sent')}
    />
  );
}

export function FeedbackScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submission } = useFeedbackForm();
  const [submittedItem] = useQueuedItems(({ id }) => id === submission.data);
  const isConfirmed = Boolean(submission.data) && !submittedItem?.refusal;

  const footer = isConfirmed ? (
    <Button label={t('profile.feedback.done')} onPress={navigation.goBack} />
  ) : (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={t('profile.feedback.submit')}
        isBusy={submission.isPending}
        onPress={form.handleSubmit(submission.run)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('profile.feedback.title')} />}
      offlineMessage={t('profile.feedback.offlineMessage')}
      footer={footer}
    >
      <ScrollContent>
        <RefusedWrites kind="feedback" />
        {isConfirmed ? (
          <Confirmation isQueued={Boolean(submittedItem)} />
        ) : (
          <>
            <FeedbackFields control={form.control} />
            <Banner
              tone="neutral"
              icon="megaphone-outline"
              message={t('profile.feedback.serviceFaultNote')}
              actions={[
                {
                  label: t('profile.feedback.newReport'),
                  onPress: () => navigation.navigate('NewReport'),
                },
              ]}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
