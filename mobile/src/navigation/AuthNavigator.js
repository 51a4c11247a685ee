import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function AuthNavigator({ isSignedIn }) {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <Stack.Screen
            name="CreateProfile"
            getComponent={() => require('../screens/auth/CreateProfileScreen').CreateProfileScreen}
          />
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              getComponent={() => require('../screens/auth/SignInScreen').SignInScreen}
            />
            <Stack.Screen
              name="VerifyCode"
              getComponent={() => require('../screens/auth/VerifyCodeScreen').VerifyCodeScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
