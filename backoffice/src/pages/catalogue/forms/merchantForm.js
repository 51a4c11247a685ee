import { gameSchema, merchantSchema } from '@mapire/domain/catalogue';
import { format24HourTime, formatNumericDate, formatTime } from '@mapire/domain/formats';
import {
  DAY_MS,
  getCaracasDate,
  getCaracasDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@mapire/domain/time';
import { z } from 'zod';
import { parseFieldsFromText } from './typedFieldSchemas.js';

// DateTimePicker holds "YYYY-MM-DD HH:mm:ss". It is read as Caracas time in every browser.
const pickerTimeSchema = z.string('field_required').transform((text) => {
  const [date, hour, minute] = text.split(/[ :]/);
  return getCaracasDayStart(date) + Number(hour) * HOUR_MS + Number(minute) * MINUTE_MS;
});

function formatPickerTime(instant) {
  return `${getCaracasDate(instant)} ${format24HourTime(instant)}:00`;
}

/** Formats "2027-01-08 19:30:00" as "08/01/2027, 7:30 p. m.". */
export function formatPickerLabel(pickerTime) {
  const instant = pickerTimeSchema.parse(pickerTime);
  return `${formatNumericDate(instant)}, ${formatTime(instant)}`;
}

const gameFormSchema = parseFieldsFromText(gameSchema, {
  startsAt: pickerTimeSchema,
  endsAt: pickerTimeSchema,
});

// Only a partner's games are on screen, and a hidden field must not block the form.
export const merchantFormSchema = z.preprocess(
  (values) => (values.stadiumPartner ? values : { ...values, games: [] }),
  merchantSchema.extend({ games: z.array(gameFormSchema) }),
);

export function createBlankStore() {
  return { id: crypto.randomUUID(), name: '', address: '' };
}

/** Returns a game tomorrow evening. */
export function createBlankGame() {
  const date = getCaracasDate(Date.now() + DAY_MS);
  return { name: '', startsAt: `${date} 19:00:00`, endsAt: `${date} 23:00:00` };
}

/** `merchant` is null for a new one. */
export function buildMerchantFormValues(merchant) {
  if (!merchant)
    return { name: '', stores: [createBlankStore()], stadiumPartner: false, games: [] };
  return {
    ...merchant,
    games: merchant.games.map(({ name, startsAt, endsAt }) => ({
      name,
      startsAt: formatPickerTime(startsAt),
      endsAt: formatPickerTime(endsAt),
    })),
  };
}
