import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';

const FOLDER = `${CachesDirectoryPath}/shared`;

/** Resolves to "shared" here; a browser with no share sheet resolves to "copied". */
export const shareText = async (message) => {
  await Share.open({ message, failOnCancel: false });
  return 'shared';
};

const writeShared = async ({ name, text, bytes }) => {
  const path = `${FOLDER}/${name.replace(/[/\\:*?"<>|#%]/g, '-')}`;
  const [content, encoding] = bytes ? [fromByteArray(bytes), 'base64'] : [text, 'utf8'];
  await mkdir(FOLDER);
  await writeFile(path, content, encoding);
  return encodeURI(`file://${path}`);
};

/** Takes `{ name, type }` and the content as `text` or `bytes`. */
export const shareFile = async (file) => {
  await Share.open({ url: await writeShared(file), type: file.type, failOnCancel: false });
};

/** Several of one type, in one go. */
export const shareFiles = async (files) => {
  const urls = await Promise.all(files.map(writeShared));
  await Share.open({ urls, type: files[0].type, failOnCancel: false });
};

// The receiving app may read a file long after the share sheet closes, so files stay until now.
export const removeSharedFiles = async () => {
  if (await exists(FOLDER)) await unlink(FOLDER);
};
