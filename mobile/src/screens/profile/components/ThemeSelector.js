import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/theme';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { settingsStore, THEME_PREFERENCES } from '../../../stores/settingsStore';

export function ThemeSelector() {
  const { t } = useTranslation();
  const preference = useStoreValue(settingsStore, (state) => state.themePreference);
  const saveSettings = useSaveState(settingsStore);
  const options = THEME_PREFERENCES.map((value) => ({ value, label: t(`profile.theme.${value}`) }));

  return (
    <>
      <ListRow icon="contrast" title={t('profile.theme.title')} style={styles.row} />
      <View style={styles.options}>
        <ChipGroup
          isStretched
          label={t('profile.theme.title')}
          options={options}
          value={preference}
          onChange={(themePreference) => saveSettings({ themePreference })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs },
  options: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
