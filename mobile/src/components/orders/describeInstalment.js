import { formatLongDate } from '@mapire/domain/formats';
import { formatDueDate, isInstalmentOverdue } from '@mapire/domain/orders';
import { getCaracasDate } from '@mapire/domain/time';

const APPEARANCES_BY_STAGE = {
  upcoming: { icon: 'calendar', tone: 'primary' },
  dueToday: { icon: 'calendar', tone: 'warning' },
  inGracePeriod: { icon: 'time', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'error' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
};

function getInstalmentStage(instalment, now) {
  const today = getCaracasDate(now);
  if (instalment.status === 'paid') return 'paid';
  if (isInstalmentOverdue(instalment, now)) return 'overdue';
  if (instalment.dueDate === today) return 'dueToday';
  return instalment.dueDate < today ? 'inGracePeriod' : 'upcoming';
}

/** Returns the `icon`, `tone` and `subtitle` of an instalment's ListRow. */
export function describeInstalment(t, instalment, now) {
  const stage = getInstalmentStage(instalment, now);
  const date =
    stage === 'paid' ? formatLongDate(instalment.paidAt, now) : formatDueDate(instalment, now);
  return {
    ...APPEARANCES_BY_STAGE[stage],
    subtitle: t(`orders.instalments.stages.${stage}`, { date }),
  };
}
