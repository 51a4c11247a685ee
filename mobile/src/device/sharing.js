import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export function shareText(message) {
  return Share.share({ message });
}

/** Opens the system's sheet to view, save or send the PDF at the file URI `uri`. */
export function sharePdf(uri, dialogTitle) {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle });
}
