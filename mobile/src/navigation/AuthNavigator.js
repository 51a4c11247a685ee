import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AUTH_ROUTES_BY_STAGE } from './routes/auth';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

/** The screens of a session that is not active. `stage` comes from `getSessionStage`. */
export function AuthNavigator({ stage }) {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {AUTH_ROUTES_BY_STAGE[stage].map(({ name, getComponent }) => (
          <Stack.Screen key={name} navigationKey={stage} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
