export function applyThemePreference(themePreference) {
  document.documentElement.style.colorScheme =
    themePreference === 'system' ? 'light dark' : themePreference;
}
