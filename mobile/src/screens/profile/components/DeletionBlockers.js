import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

const BLOCKERS = {
  open_order: { icon: 'cube', routeName: 'Orders' },
  unpaid_instalment: { icon: 'calendar', routeName: 'Orders' },
  open_payment: { icon: 'card', routeName: 'Wallet' },
  staff_role: { icon: 'key' },
};

/** Lists why the account cannot be deleted yet. A row opens the screen that settles it. */
export function DeletionBlockers({ blockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A suspended account has only some of the routes.
  const { routeNames } = navigation.getState();

  function renderBlocker(blocker) {
    const { icon, routeName } = BLOCKERS[blocker];
    return (
      <ListRow
        key={blocker}
        icon={icon}
        tone="warning"
        title={t(`profile.deletion.blockers.${blocker}.title`)}
        subtitle={t(`profile.deletion.blockers.${blocker}.hint`)}
        onPress={routeNames.includes(routeName) ? () => navigation.navigate(routeName) : undefined}
      />
    );
  }

  return (
    <Section title={t('profile.deletion.blockedTitle')}>
      <RowGroup>{blockers.map(renderBlocker)}</RowGroup>
    </Section>
  );
}
