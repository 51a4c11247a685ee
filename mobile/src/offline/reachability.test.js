import { MINUTE_MS } from '@mapire/domain/time';
import { subscribeToReachability } from './reachability';

const VALIDATED = { isConnected: true, isOnline: true };
const UNVALIDATED = { isConnected: true, isOnline: false };
const DISCONNECTED = { isConnected: false, isOnline: false };

let emitConnectivity;
let pingServer;
let onChange;

beforeEach(() => {
  jest.useFakeTimers();
  pingServer = jest.fn().mockResolvedValue();
  onChange = jest.fn();
  const network = {
    subscribeToConnectivity(listener) {
      emitConnectivity = listener;
    },
  };
  subscribeToReachability({ network, pingServer }, onChange);
});

afterEach(() => jest.useRealTimers());

test('an unvalidated network is online when the server answers', async () => {
  emitConnectivity(UNVALIDATED);
  await jest.advanceTimersByTimeAsync(0);
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('an unvalidated network goes offline when the server stops answering', async () => {
  emitConnectivity(UNVALIDATED);
  pingServer.mockReturnValue(new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test('an answer that arrives after a disconnection is ignored', async () => {
  emitConnectivity(UNVALIDATED);
  emitConnectivity(DISCONNECTED);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(onChange.mock.calls).toEqual([[false]]);
});

test('a validated network is not probed', async () => {
  emitConnectivity(VALIDATED);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(pingServer).not.toHaveBeenCalled();
});
