import { formatTime } from '@mapire/domain/formats';
import { getCaracasDayStart, HOUR_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { FieldRow } from '../../../components/Field';
import { IconText } from '../../../components/IconText';
import { PickerField } from '../../../components/PickerField';
import { SwitchRow } from '../../../components/SwitchRow';
import { SPACING } from '../../../constants/theme';

const MIN_PICKER_WIDTH = 150;

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: String(hour),
  label: formatTime(getCaracasDayStart('1970-01-01') + hour * HOUR_MS),
}));

function HourField({ label, hour, excludedHour, onChange }) {
  return (
    <PickerField
      label={label}
      options={HOUR_OPTIONS.filter(({ value }) => value !== String(excludedHour))}
      value={String(hour)}
      onChange={(value) => onChange(Number(value))}
    />
  );
}

export function QuietHoursSection({ settings, onChange }) {
  const { t } = useTranslation();
  const { hasQuietHours, quietStartHour, quietEndHour } = settings;

  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        title={t('profile.quietHours.title')}
        subtitle={t('profile.quietHours.hint')}
        value={hasQuietHours}
        onChange={(isOn) => onChange({ hasQuietHours: isOn })}
      />
      {hasQuietHours && (
        <View style={styles.details}>
          <FieldRow minFieldWidth={MIN_PICKER_WIDTH}>
            <HourField
              label={t('profile.quietHours.start')}
              hour={quietStartHour}
              excludedHour={quietEndHour}
              onChange={(hour) => onChange({ quietStartHour: hour })}
            />
            <HourField
              label={t('profile.quietHours.end')}
              hour={quietEndHour}
              excludedHour={quietStartHour}
              onChange={(hour) => onChange({ quietEndHour: hour })}
            />
          </FieldRow>
          <IconText icon="time-outline">{t('profile.quietHours.note')}</IconText>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, padding: SPACING.lg },
});
