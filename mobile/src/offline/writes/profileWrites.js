import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { sendFeedback } from '../../api/feedback';
import { defineUserSettingsQuery, saveUserSettings } from '../../api/userSettings';
import { APP_VERSION } from '../../constants/appVersion';

export function buildFeedbackWrite({ type, text }) {
  const id = randomUUID();
  const payload = { type, text, appVersion: APP_VERSION, platform: Platform.OS };
  return { id, kind: 'feedback', groupId: id, payload };
}

/** `changes` holds only the changed fields, so it does not undo a change made on another phone. */
export function buildSettingsWrite(changes) {
  return { id: randomUUID(), kind: 'userSettings', groupId: 'userSettings', payload: changes };
}

export const PROFILE_WRITE_HANDLERS = {
  feedback: ({ id, payload }, { backend }) => sendFeedback(backend, { ...payload, requestId: id }),
  userSettings: async ({ payload }, { backend, userId, queryClient }) => {
    const settings = await saveUserSettings(backend, userId, payload);
    // The item leaves the queue before the listener delivers the change.
    queryClient.setQueryData(defineUserSettingsQuery(userId).queryKey, settings);
  },
};
