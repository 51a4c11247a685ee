import { formatContact, formatNationalId } from '@mapire/domain/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useProfile } from '../../../hooks/useProfile';

const CONTACT_ROWS = [
  { contactKind: 'phone', icon: 'call', tone: 'info' },
  { contactKind: 'email', icon: 'mail', tone: 'orange' },
];

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <RowGroup>
      <ListRow
        icon="id-card"
        title={t('profile.personalData.title')}
        subtitle={formatNationalId(profile.nationalId)}
        onPress={() => navigation.navigate('PersonalData')}
      />
      {CONTACT_ROWS.map(({ contactKind, icon, tone }) => (
        <ListRow
          key={contactKind}
          icon={icon}
          tone={tone}
          title={t(`profile.contact.${contactKind}.label`)}
          subtitle={
            profile[contactKind]
              ? formatContact(profile[contactKind])
              : t('profile.contact.rowHint')
          }
          actionLabel={profile[contactKind] ? undefined : t('profile.add')}
          onPress={() => navigation.navigate('AddContact', { contactKind })}
        />
      ))}
      <ListRow
        icon="leaf"
        tone="success"
        title={t('profile.indigenous.title')}
        subtitle={
          profile.isIndigenous
            ? `${profile.indigenousPeople} · ${profile.community}`
            : t('profile.indigenous.rowHint')
        }
        actionLabel={profile.isIndigenous ? undefined : t('profile.add')}
        onPress={() => navigation.navigate('IndigenousProfile')}
      />
    </RowGroup>
  );
}
