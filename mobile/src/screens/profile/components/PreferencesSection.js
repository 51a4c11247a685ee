import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { settingsStore } from '../../../stores/settingsStore';
import { ThemeSelector } from './ThemeSelector';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDataSaverOn = useStoreValue(settingsStore, (state) => state.isDataSaverOn);
  const saveSettings = useSaveState(settingsStore);

  return (
    <Section title={t('profile.sections.preferences')}>
      <RowGroup>
        <ListRow
          icon="notifications"
          tone="pink"
          title={t('profile.notifications.title')}
          subtitle={t('profile.notifications.rowHint')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SwitchRow
          icon="cellular"
          tone="success"
          title={t('profile.dataSaver.title')}
          subtitle={t('profile.dataSaver.hint')}
          value={isDataSaverOn}
          onChange={(isOn) => saveSettings({ isDataSaverOn: isOn })}
        />
        <ThemeSelector />
      </RowGroup>
    </Section>
  );
}
