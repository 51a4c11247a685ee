import { formatContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { PeerAvatar } from './components/PeerAvatar';
import { useUserSearch } from './hooks/useUserSearch';

export function NewConversationScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, foundUser, error, isBusy, submitSearch, openChat } = useUserSearch(
    (conversationId) => navigation.replace('Conversation', { conversationId }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('chat.newChat')} />}
      offlineMessage={t('chat.search.offlineMessage')}
      footer={
        <Button
          label={t(foundUser ? 'chat.search.open' : 'chat.search.submit')}
          isBusy={isBusy}
          onPress={foundUser ? openChat : submitSearch}
        />
      }
    >
      <ScrollContent>
        <FormTextField
          control={control}
          name="phoneOrEmail"
          label={t('chat.search.label')}
          placeholder={t('chat.search.placeholder')}
          hint={t('chat.search.hint')}
          autoFocus
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={submitSearch}
        />
        {foundUser && (
          <RowGroup>
            <ListRow
              aria-live="polite"
              leading={<PeerAvatar fullName={foundUser.fullName} />}
              title={foundUser.fullName}
              subtitle={formatContact(foundUser.contact)}
              onPress={() => openChat()}
            />
          </RowGroup>
        )}
        <ErrorBanner error={error} tone="warning" />
        <IconText icon="lock-closed-outline">{t('chat.search.privacyNote')}</IconText>
      </ScrollContent>
    </Screen>
  );
}
