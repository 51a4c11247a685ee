import { resolveUserSettings } from '@mapire/domain/settings';
import { doc } from 'firebase/firestore';
import { runDocumentTransaction } from './firestore';

export function defineUserSettingsQuery(userId) {
  return {
    queryKey: ['userSettings'],
    isEssential: true,
    buildSource: (db) => doc(db, 'userSettings', userId),
  };
}

/** Applies `changes` to the saved settings, and returns the result. */
export function saveUserSettings({ db }, userId, changes) {
  return runDocumentTransaction(doc(db, 'userSettings', userId), (transaction, snapshot) => {
    const settings = { ...resolveUserSettings(snapshot.data()), ...changes, userId };
    transaction.set(snapshot.ref, settings);
    return settings;
  });
}
