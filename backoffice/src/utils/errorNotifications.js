import { notifications } from '@mantine/notifications';
import { translateError } from '@mapire/domain/errors';
import { i18n } from '../locales/i18n.js';

export function hideErrorNotification(title) {
  notifications.hide(title);
}

/** Shows a failure that has no form to appear in, until it is hidden. One is kept per `title`. */
export function showErrorNotification(title, error) {
  hideErrorNotification(title);
  notifications.show({
    id: title,
    color: 'var(--mapire-error)',
    autoClose: false,
    title,
    message: translateError(i18n.t, error),
  });
}
