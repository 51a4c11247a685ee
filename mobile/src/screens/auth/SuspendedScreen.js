import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const signOut = useAction(useSignOut());

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('profile.signOut.action')}
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
      <Button
        variant="plainDestructive"
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );

  return (
    <Screen footer={footer} offlineMessage={t('auth.suspended.offlineMessage')}>
      <ScrollContent>
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title={t('auth.suspended.title')}
          message={t('auth.suspended.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
