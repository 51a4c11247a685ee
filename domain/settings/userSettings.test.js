import { getPushDeliveryTime, resolveUserSettings } from './userSettings.js';

const parseCaracasTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}:00-04:00`);
const OVERNIGHT = resolveUserSettings({ hasQuietHours: true, quietStartHour: 22, quietEndHour: 7 });
const NIGHT_MS = parseCaracasTime('08T23:30');

test('a user without saved settings gets a push at once, at night too', () => {
  expect(getPushDeliveryTime(resolveUserSettings(null), 'reports', NIGHT_MS)).toBe(NIGHT_MS);
});

test('muting a group silences only that group', () => {
  const settings = resolveUserSettings({ mutedGroups: ['orders'] });
  expect(getPushDeliveryTime(settings, 'orders', NIGHT_MS)).toBeNull();
  expect(getPushDeliveryTime(settings, 'reports', NIGHT_MS)).toBe(NIGHT_MS);
});

test.each([
  ['08T21:59', '08T21:59'],
  ['08T22:00', '09T07:00'],
  ['09T00:00', '09T07:00'],
  ['09T06:59', '09T07:00'],
  ['09T07:00', '09T07:00'],
])('with quiet hours from 22 to 7, a push of %s is sent at %s', (time, expectedTime) => {
  expect(getPushDeliveryTime(OVERNIGHT, 'reports', parseCaracasTime(time))).toBe(
    parseCaracasTime(expectedTime),
  );
});

test.each([
  ['08T12:59', '08T12:59'],
  ['08T14:00', '08T15:00'],
  ['08T20:30', '08T20:30'],
])('with quiet hours from 13 to 15, a push of %s is sent at %s', (time, expectedTime) => {
  const settings = { ...OVERNIGHT, quietStartHour: 13, quietEndHour: 15 };
  expect(getPushDeliveryTime(settings, 'reports', parseCaracasTime(time))).toBe(
    parseCaracasTime(expectedTime),
  );
});

test('a chat push in quiet hours is dropped', () => {
  expect(getPushDeliveryTime(OVERNIGHT, 'chat', NIGHT_MS)).toBeNull();
});
