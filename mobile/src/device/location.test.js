import { system } from '../../../tests/support/phone/mocks/system';
import { getCurrentPosition } from './location';

afterEach(() => jest.useRealTimers());

test('refuses with location_unavailable when the GPS does not answer in 10 s', async () => {
  jest.useFakeTimers();
  system.getPosition = () => new Promise(() => {});

  await expect(
    Promise.all([getCurrentPosition(), jest.advanceTimersByTimeAsync(10_000)]),
  ).toBeRefusedWith('location_unavailable');
});
