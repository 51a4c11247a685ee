import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsDarkTheme } from '../context/ThemeContext';
import { UserProvider } from '../context/UserContext';
import { useCapabilitiesSync } from '../hooks/useCapabilities';
import { useSession } from '../hooks/useSession';
import { createQueryClient } from '../offline/queryClient';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

function SessionNavigator() {
  const { userId, stage, isAuthConfirmed } = useSession();
  useCapabilitiesSync();

  if (stage === 'signedOut' || stage === 'profileMissing') return <AuthNavigator stage={stage} />;

  const isActive = stage === 'active';
  return (
    <UserProvider key={userId} userId={userId} canSendWrites={isAuthConfirmed && isActive}>
      {isActive ? <MainNavigator /> : <AuthNavigator stage={stage} />}
    </UserProvider>
  );
}

export function RootNavigator() {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  // Serves what belongs to no user. UserProvider has a persisted client of its own.
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor: colors.background }]}>
        <SessionNavigator />
      </View>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
