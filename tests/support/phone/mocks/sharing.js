import { fileURLToPath } from 'node:url';
import { waitFor } from '@testing-library/react-native';

const sharedFiles = [];

/** Like Android, it accepts only a file URI. */
export async function shareAsync(uri, { mimeType }) {
  sharedFiles.push({ path: fileURLToPath(uri), mimeType });
}

/** Waits for the app to open the share sheet, and returns its `{ path, mimeType }`. */
export async function takeSharedFile() {
  await waitFor(() => expect(sharedFiles).not.toHaveLength(0));
  return sharedFiles.shift();
}
