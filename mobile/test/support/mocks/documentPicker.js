import { files } from './fs';

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export const pick = jest.fn();

export const keepLocalCopy = jest.fn(async ({ files: [{ uri, fileName }] }) => {
  const localUri = `file:///caches/0b7e/${fileName}`;
  files.set(localUri, '');
  return [{ status: 'success', sourceUri: uri, localUri }];
});
