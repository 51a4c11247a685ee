import { translateError } from '@mapire/domain/errors';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useUserSettings } from '../hooks/useUserSettings';

function DiscoverabilityRow() {
  const { t } = useTranslation();
  const { data: settings, error, refetch, changeSettings } = useUserSettings();
  const rowProps = { icon: 'search', tone: 'info', title: t('profile.discoverable.title') };

  if (settings) {
    return (
      <SwitchRow
        {...rowProps}
        subtitle={t('profile.discoverable.hint')}
        value={settings.isDiscoverable}
        onChange={(isDiscoverable) => changeSettings({ isDiscoverable })}
      />
    );
  }
  if (!error) return <ListRow {...rowProps} subtitle={t('common.loading')} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={translateError(t, error)}
      actionLabel={t('common.retry')}
      onPress={refetch}
    />
  );
}

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('profile.sections.privacy')}>
      <RowGroup>
        <DiscoverabilityRow />
        <ListRow
          icon="ban"
          tone="orange"
          title={t('profile.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Section>
  );
}
