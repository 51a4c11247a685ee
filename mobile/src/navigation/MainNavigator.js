import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { UploadIndicator } from '../components/UploadIndicator';
import { usePersistedStore } from '../context/StoreContext';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { reportFormsStore } from '../stores/reportFormsStore';
import { linking } from './linking';
import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createNativeStackNavigator();

export function MainNavigator() {
  const navigationRef = useNavigationContainerRef();
  const reportForms = usePersistedStore(reportFormsStore);
  const [interruptedReportId] = useState(() => reportForms.getState().openReportId);
  const [isReady, setIsReady] = useState(false);
  usePushRegistration();
  useNotificationNavigation(navigationRef, isReady);

  function handleReady() {
    if (interruptedReportId) navigationRef.navigate('NewReport', { reportId: interruptedReportId });
    setIsReady(true);
  }

  return (
    <ThemedNavigationContainer ref={navigationRef} linking={linking} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, getComponent, getId }) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} getId={getId} />
        ))}
      </Stack.Navigator>
      <UploadIndicator />
    </ThemedNavigationContainer>
  );
}
