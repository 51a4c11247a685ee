import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { settingsStore, THEME_PREFERENCES } from '../../../stores/settingsStore';

export function ThemeSelector() {
  const { t } = useTranslation();
  const preference = useStoreValue(settingsStore, (state) => state.themePreference);
  const saveSettings = useSaveState(settingsStore);

  return (
    <Section title={t('profile.theme.title')}>
      <ChipGroup
        label={t('profile.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`profile.theme.${value}`) }))}
        value={preference}
        onChange={(themePreference) => saveSettings({ themePreference })}
      />
    </Section>
  );
}
