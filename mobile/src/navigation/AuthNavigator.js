import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DELETE_ACCOUNT_ROUTE, PRIVACY_ROUTE } from './routes/profile';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

const ROUTES_BY_STAGE = {
  signedOut: [
    { name: 'SignIn', getComponent: () => require('../screens/auth/SignInScreen').SignInScreen },
    {
      name: 'VerifyCode',
      getComponent: () => require('../screens/auth/VerifyCodeScreen').VerifyCodeScreen,
    },
    PRIVACY_ROUTE,
  ],
  profileMissing: [
    {
      name: 'CreateProfile',
      getComponent: () => require('../screens/auth/CreateProfileScreen').CreateProfileScreen,
    },
    PRIVACY_ROUTE,
  ],
  suspended: [
    {
      name: 'Suspended',
      getComponent: () => require('../screens/auth/SuspendedScreen').SuspendedScreen,
    },
    DELETE_ACCOUNT_ROUTE,
  ],
};

/** The screens of a session that is not active. `stage` comes from `getSessionStage`. */
export function AuthNavigator({ stage }) {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES_BY_STAGE[stage].map(({ name, getComponent }) => (
          <Stack.Screen key={name} navigationKey={stage} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
