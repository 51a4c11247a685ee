import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/theme';
import { settingsStore } from '../stores/settingsStore';
import { useDependencies } from './DependenciesContext';
import { useStoreValue } from './StoreContext';

const ThemeContext = createContext('light');

export function ThemeProvider({ children }) {
  const { appearance } = useDependencies().device;
  const preference = useStoreValue(settingsStore, (state) => state.themePreference);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => appearance.applyThemePreference(preference), [appearance, preference]);

  return (
    <ThemeContext value={preference === 'system' ? systemTheme : preference}>
      {children}
    </ThemeContext>
  );
}

export function useIsDarkTheme() {
  return use(ThemeContext) === 'dark';
}

export function useColors() {
  return PALETTES[use(ThemeContext)];
}

/** Resolves a palette token, such as "primary". Any other value is already a colour. */
export function useColor(tokenOrColor) {
  return useColors()[tokenOrColor] ?? tokenOrColor;
}
