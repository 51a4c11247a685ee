const SETTING_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** Returns the Firebase options held by `settings`, or throws with the name of each missing one. */
export function readFirebaseConfig(settings, namePrefix = '') {
  const names = SETTING_NAMES.map((name) => namePrefix + name);
  const missingNames = names.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing Firebase settings: ${missingNames.join(', ')}. See docs/deployment.md.`,
    );
  }
  const [apiKey, projectId, appId] = names.map((name) => settings[name]);
  return { apiKey, projectId, appId };
}
