import { unlink } from '@dr.pogodin/react-native-fs';
import { t } from '@event-sales/core/language';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';

// A file in a cloud drive has no known length until it is copied. The copy is named by us, since
// a file's own name can be anything.
const lend = (uri) => async (send) => {
  const files = [{ uri, fileName: 'sales' }];
  const [copy] = await keepLocalCopy({ files, destination: 'cachesDirectory' });
  if (copy.status !== 'success') {
    throw new Error(t('This file could not be opened. Save it on the phone and try again.'));
  }
  try {
    return await send({ uri: copy.localUri });
  } finally {
    await unlink(decodeURI(copy.localUri));
  }
};

/**
 * Resolves to `{ name, size, lend }`, or to null if the person backs out. `lend(send)` hands `send`
 * the file as a request's body. Any kind can be picked: phones disagree on what a CSV's type is.
 */
export const pickDocument = async () => {
  try {
    const [{ name, size, uri }] = await pick();
    return { name: name ?? undefined, size, lend: lend(uri) };
  } catch (error) {
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return null;
    throw error;
  }
};

export const takesDrops = false;

export const watchDrops = () => () => {};
