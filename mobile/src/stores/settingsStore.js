export const THEME_PREFERENCES = ['system', 'light', 'dark'];

export const settingsStore = {
  name: 'settings',
  scope: 'device',
  version: 1,
  initialState: { themePreference: 'system', isDataSaverOn: false },
};
