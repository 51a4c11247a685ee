import { notifications } from '@mantine/notifications';
import { translateError } from '@mapire/domain/errors';
import { i18n } from '../locales/i18n.js';

/** Shows a failure that has no form to appear in. It stays until the user closes it. */
export function showErrorNotification(title, error) {
  notifications.show({
    color: 'var(--mapire-error)',
    autoClose: false,
    title,
    message: translateError(i18n.t, error),
  });
}
