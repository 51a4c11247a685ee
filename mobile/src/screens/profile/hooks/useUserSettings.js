import { translateError } from '@mapire/domain/errors';
import { resolveUserSettings } from '@mapire/domain/settings';
import { useTranslation } from 'react-i18next';
import { defineUserSettingsQuery } from '../../../api/userSettings';
import { useShowToast } from '../../../context/ToastContext';
import { useQueuedItems, useUserId, useWriteQueue } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { buildSettingsWrite } from '../../../offline/writes/profileWrites';

/** Returns the settings query, with the queued changes applied, and `changeSettings(changes)`. */
export function useUserSettings() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const writeQueue = useWriteQueue();
  const query = useLiveQuery(defineUserSettingsQuery(useUserId()));
  const queuedItems = useQueuedItems(({ kind, refusal }) => kind === 'userSettings' && !refusal);

  const applyQueuedChanges = (savedSettings) =>
    queuedItems.reduce((settings, { payload }) => ({ ...settings, ...payload }), savedSettings);

  const changeSettings = (changes) =>
    writeQueue
      .enqueueWrites([buildSettingsWrite(changes)])
      .catch((error) => showToast({ message: translateError(t, error), isError: true }));

  return {
    ...query,
    data:
      query.data === undefined ? undefined : applyQueuedChanges(resolveUserSettings(query.data)),
    changeSettings,
  };
}
