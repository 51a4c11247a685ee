import { formatContact, formatNationalId } from '@mapire/domain/accounts';
import { getState } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SIZES } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { SignOutButton } from './components/SignOutButton';
import { ThemeSelector } from './components/ThemeSelector';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();

  return (
    <Screen header={<TabHeader title={t('profile.title')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar fullName={profile.fullName} size={SIZES.control} />}
            title={profile.fullName}
            subtitle={formatContact(profile.phone ?? profile.email)}
          />
        </RowGroup>
        <Section title={t('profile.personalData')}>
          <RowGroup>
            <ListRow
              icon="id-card"
              tone="info"
              title={formatNationalId(profile.nationalId)}
              subtitle={t('profile.nationalId')}
            />
            <ListRow
              icon="location"
              tone="orange"
              title={getState(profile.state).name}
              subtitle={t('profile.state')}
            />
            {profile.isIndigenous && (
              <ListRow
                icon="leaf"
                tone="success"
                title={`${profile.indigenousPeople} · ${profile.community}`}
                subtitle={t('profile.indigenousProfile')}
              />
            )}
          </RowGroup>
        </Section>
        <ThemeSelector />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
