import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { BRAND_COLORS } from '../constants/theme';
import { useColors, useIsDarkTheme } from '../context/ThemeContext';

/** A NavigationContainer in the app's theme. Mounting one ends the splash screen. */
export function ThemedNavigationContainer(props) {
  const { primary, background, text, border } = useColors();
  const isDarkTheme = useIsDarkTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkTheme,
      colors: {
        primary,
        background,
        card: background,
        text,
        border,
        notification: BRAND_COLORS.countBadge,
      },
    }),
    [isDarkTheme, primary, background, text, border],
  );

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return <NavigationContainer theme={theme} {...props} />;
}
