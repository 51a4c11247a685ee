import { waitFor } from '@testing-library/react-native';

export function waitForEmptyQueue(phone) {
  return waitFor(async () =>
    expect((await phone.storage.getAllKeys()).join()).not.toContain(':queue:'),
  );
}
