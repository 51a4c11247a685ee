import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Screen, ScrollContent } from '../../components/Screen';
import { useIsOffline } from '../../context/NetworkContext';
import { FaqList } from './components/FaqList';
import { HelpHeader } from './components/HelpHeader';
import { QuestionBar } from './components/QuestionBar';
import { Transcript } from './components/Transcript';
import { useChatbot } from './hooks/useChatbot';

export function HelpScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { exchanges, isPending, errorMessage, askQuestion, retryQuestion } = useChatbot();
  const isUnreachable = Boolean(errorMessage) || (isOffline && exchanges.length === 0);

  return (
    <Screen
      header={<HelpHeader />}
      offlineMessage={t('help.offlineMessage')}
      footer={<QuestionBar isBusy={isPending} onAsk={askQuestion} />}
    >
      {isUnreachable ? (
        <ScrollContent>
          {errorMessage && (
            <Banner
              tone="neutral"
              icon="alert-circle-outline"
              title={t('help.unreachable')}
              message={errorMessage}
              actions={[{ label: t('common.retry'), onPress: retryQuestion }]}
            />
          )}
          <FaqList />
        </ScrollContent>
      ) : (
        <Transcript exchanges={exchanges} onAsk={askQuestion} />
      )}
    </Screen>
  );
}
