import { getMediaBaseUrl } from '../../dev/environment.js';
import { createFakeMediaStore } from '../../dev/fakes/mediaStore.js';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';

const PATH = 'users/owner/reports/contract.jpg';
const ADAPTERS = [{ name: 'fake', store: createFakeMediaStore(getMediaBaseUrl(TEST_ENVIRONMENT)) }];

describe.each(ADAPTERS)('the $name MediaStore', ({ store }) => {
  const uploadFile = () => store.upload(Buffer.from('0123456789'), PATH);

  test('serves the uploaded bytes at the returned URL', async () => {
    expect(await (await fetch(await uploadFile())).text()).toBe('0123456789');
  });

  test('serves a byte range', async () => {
    expect(
      await (await fetch(await uploadFile(), { headers: { Range: 'bytes=2-4' } })).text(),
    ).toBe('234');
  });

  test('returns the same URL for a repeated upload', async () => {
    expect(await uploadFile()).toBe(await uploadFile());
  });

  test('maps its own URL back to the path', async () => {
    expect(store.getPath(await uploadFile())).toBe(PATH);
  });

  test('has no path for the URL of another host', () => {
    expect(store.getPath(`https://example.test/${PATH}`)).toBeNull();
  });

  test('removes a file, also when asked twice', async () => {
    const url = await uploadFile();
    await store.remove(url);
    await store.remove(url);
    expect((await fetch(url)).status).toBe(404);
  });
});
