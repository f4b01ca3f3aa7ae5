import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { pickDocument } from '../src/services/documents';
import { files } from './support/mocks/fs';

const picked = { name: 'orders 100%.csv', size: 210, uri: 'content://drive/17' };

test('backing out of the picker is no error', async () => {
  pick.mockRejectedValueOnce(
    Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' }),
  );
  expect(await pickDocument()).toBeNull();
});

test('the copy of a picked file lasts only while it is sent, even if that fails', async () => {
  pick.mockResolvedValueOnce([picked]);
  const { name, lend } = await pickDocument();
  expect(name).toBe(picked.name);
  expect(await lend(async ({ uri }) => files.has(uri))).toBe(true);
  expect(files.size).toBe(0);
  await expect(lend(() => Promise.reject(new Error('No network')))).rejects.toThrow('No network');
  expect(files.size).toBe(0);
});

test('a file that cannot be copied says what to do', async () => {
  pick.mockResolvedValueOnce([picked]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', sourceUri: picked.uri, copyError: 'IO' },
  ]);
  await expect((await pickDocument()).lend(jest.fn())).rejects.toThrow('Save it on the phone');
});
