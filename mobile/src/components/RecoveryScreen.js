import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { eraseSavedQueries } from '../offline/queryCache';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';

export function RecoveryScreen({ onRecover }) {
  const { t } = useTranslation();
  const { storage, reportError } = useDependencies();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  // A saved query can be the cause, and would then fail every start. Unsent work is not in it.
  async function restartApp() {
    await eraseSavedQueries(storage).catch(reportError);
    onRecover();
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
          action={{ label: t('common.recovery.action'), onPress: restartApp }}
        />
      </ScrollContent>
    </Screen>
  );
}
