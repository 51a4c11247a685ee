import { Icon } from '../../../components/Icon';

const ICONS_BY_STATUS = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

export function DeliveryMark({ status, ...iconProps }) {
  return status && <Icon name={ICONS_BY_STATUS[status]} {...iconProps} />;
}
