import { SimpleGrid } from '@mantine/core';
import { DateTimePicker } from '@mantine/dates';
import { MERCHANT_MAX_GAME_COUNT, MERCHANT_MAX_STORE_COUNT } from '@mapire/domain/catalogue';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField.jsx';
import { createBlankGame, createBlankStore, formatPickerLabel } from '../forms/merchantForm.js';
import { FieldArraySection } from './FieldArraySection.jsx';

const STORES_KEY_PREFIX = 'catalogue.merchants.stores';
const GAMES_KEY_PREFIX = 'catalogue.merchants.games';

export function StoresSection({ control }) {
  const { t } = useTranslation('translation', { keyPrefix: STORES_KEY_PREFIX });
  return (
    <FieldArraySection
      control={control}
      name="stores"
      keyPrefix={STORES_KEY_PREFIX}
      minCount={1}
      maxCount={MERCHANT_MAX_STORE_COUNT}
      createEntry={createBlankStore}
      renderEntry={(path) => (
        <>
          <FormField control={control} name={`${path}.name`} label={t('name')} />
          <FormField control={control} name={`${path}.address`} label={t('address')} />
        </>
      )}
    />
  );
}

function GameTimeField(props) {
  const { t } = useTranslation('translation', { keyPrefix: GAMES_KEY_PREFIX });
  return (
    <FormField
      component={DateTimePicker}
      valueFormat={formatPickerLabel}
      timePickerProps={{
        format: '12h',
        hoursInputLabel: t('hours'),
        minutesInputLabel: t('minutes'),
        amPmInputLabel: t('period'),
      }}
      submitButtonProps={{ 'aria-label': t('confirmTime') }}
      {...props}
    />
  );
}

export function GamesSection({ control }) {
  const { t } = useTranslation('translation', { keyPrefix: GAMES_KEY_PREFIX });
  const isStadiumPartner = useWatch({ control, name: 'stadiumPartner' });
  if (!isStadiumPartner) return null;

  return (
    <FieldArraySection
      control={control}
      name="games"
      keyPrefix={GAMES_KEY_PREFIX}
      maxCount={MERCHANT_MAX_GAME_COUNT}
      createEntry={createBlankGame}
      renderEntry={(path) => (
        <>
          <FormField control={control} name={`${path}.name`} label={t('name')} />
          <SimpleGrid cols={{ xs: 2 }} spacing="xs">
            <GameTimeField control={control} name={`${path}.startsAt`} label={t('startsAt')} />
            <GameTimeField control={control} name={`${path}.endsAt`} label={t('endsAt')} />
          </SimpleGrid>
        </>
      )}
    />
  );
}
