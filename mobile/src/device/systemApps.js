import * as Linking from 'expo-linking';

export function openSettings() {
  return Linking.openSettings();
}

export function openUrl(url) {
  return Linking.openURL(url);
}
