import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { RefusedItemBanner } from '../../components/RefusedItemBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useQueuedItems } from '../../context/UserContext';
import { FeedbackFields } from './components/FeedbackFields';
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
  const queuedItems = useQueuedItems(({ kind }) => kind === 'feedback');
  const refusedItems = queuedItems.filter(({ refusal }) => refusal);
  const submittedItem = queuedItems.find(({ id }) => id === submission.data);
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
        {refusedItems.map((item) => (
          <RefusedItemBanner key={item.id} item={item} title={t('profile.feedback.refused')} />
        ))}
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
