import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';

const FOLDER = `${CachesDirectoryPath}/shared`;

/** Resolves to "shared" here; a browser with no share sheet resolves to "copied". */
export const shareText = async (message) => {
  await Share.open({ message, failOnCancel: false });
  return 'shared';
};

/** The file's content is `text` or `bytes`. */
export const shareFile = async ({ name, type, text, bytes }) => {
  const safeName = name.replace(/[/\\:*?"<>|#%]/g, '-');
  await mkdir(FOLDER);
  const [content, encoding] = bytes ? [fromByteArray(bytes), 'base64'] : [text, 'utf8'];
  await writeFile(`${FOLDER}/${safeName}`, content, encoding);
  await Share.open({ url: encodeURI(`file://${FOLDER}/${safeName}`), type, failOnCancel: false });
};

// The receiving app may read a file long after the share sheet closes, so files stay until now.
export const removeSharedFiles = async () => {
  if (await exists(FOLDER)) await unlink(FOLDER);
};
