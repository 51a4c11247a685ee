import { Appearance } from 'react-native';

/** Themes what the system draws for the app: the keyboard, pickers and the navigation bar. */
export function applyThemePreference(themePreference) {
  Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
}
