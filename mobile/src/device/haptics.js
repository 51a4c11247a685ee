import * as Haptics from 'expo-haptics';

export function playSendFeedback() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSelectionFeedback() {
  Haptics.selectionAsync();
}

export function playSuccessFeedback() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
